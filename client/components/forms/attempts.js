// A form's writes since it was last saved, by method and address: each { key, at, mayBeDone }.
export const hasDoubt = (attempts) => Object.values(attempts).some(({ mayBeDone }) => mayBeDone);

// A write that may have gone through is sent again with its key, even after more typing, so the server cannot do both.
export function submissionOf(readState, change) {
  const note = (target, attempt, more) => change({ attempts: { ...readState().attempts, [target]: attempt }, ...more });
  const keyOf = (target) => (readState().attempts[target]?.mayBeDone ? readState().attempts[target].key : undefined);
  return {
    keyOf,
    sending(target, key) {
      if (keyOf(target)) return;
      const { attempts, values, sentValues } = readState();
      const attempt = { key, at: new Date().toISOString(), mayBeDone: true };
      note(target, attempt, { sentValues: hasDoubt(attempts) ? sentValues : values });
    },
    refused: (target) => note(target, { ...readState().attempts[target], mayBeDone: false }),
  };
}
