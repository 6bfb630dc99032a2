// Places bars along `length`, from a zero line that leaves room for negative values.
// A value that is not zero always shows, however small beside the others.
export function scaleOf(values, length) {
  const [least, most] = [Math.min(0, ...values), Math.max(0, ...values)];
  const unit = length / (most - least || 1);
  const zero = -least * unit;
  return {
    zero,
    place(value) {
      const size = value === 0 ? 0 : Math.max(Math.abs(value) * unit, length / 100);
      return { start: value < 0 ? zero - size : zero, size };
    },
  };
}
