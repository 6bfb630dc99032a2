import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { inverseOf } from '#domain/exchange.js';
import { LIMITS } from '#domain/limits.js';
import { amountToText, decimalToText, parseAmount, parseDecimal } from '#domain/money.js';
import { useFormat } from '@/store';
import { TextInput } from './TextInput';

// The iOS decimal pad has no minus.
const SIGNED =
  Platform.OS === 'ios'
    ? { keyboardType: 'numbers-and-punctuation' }
    : { inputMode: Platform.OS === 'web' ? 'text' : 'numeric' };

// In a browser selectTextOnFocus acts a moment late, and in a grid a quick typist then loses her first digit.
const SELECT_AT_ONCE = { onFocus: ({ target }) => target.select() };

// Shows what was typed for as long as `value` is what that text means.
function NumberInput({ value, onChange, onProblem, toText, parse, emptyValue, signed, error, onBlur, ...props }) {
  const { t } = useTranslation('validation');
  const [typed, setTyped] = useState(null);
  const isCurrent = typed && (typed.value ?? null) === (value ?? null);
  const problem = isCurrent ? typed.error : undefined;
  useEffect(() => void onProblem?.(problem), [onProblem, problem]);

  function change(text) {
    const read = text.trim() ? parse(text) : { value: emptyValue };
    setTyped({ ...read, text });
    onChange(read.value);
  }
  function leave(event) {
    setTyped(problem ? { ...typed, isFinished: true } : null);
    onBlur?.(event);
  }

  const textOfValue = typeof value === 'number' ? toText(value) : '';
  return (
    <TextInput
      {...(signed ? SIGNED : { inputMode: 'decimal' })}
      {...(props.dense && Platform.OS === 'web' ? SELECT_AT_ONCE : { selectTextOnFocus: true })}
      {...props}
      value={isCurrent ? typed.text : textOfValue}
      error={problem && typed.isFinished ? t(problem) : error}
      onChange={change}
      onBlur={leave}
    />
  );
}

// `value` is in minor units.
export function MoneyInput({ currency: wanted, ...props }) {
  const { currency, locale } = useFormat(wanted);
  return (
    <NumberInput
      suffix={currency}
      toText={(minor) => amountToText(minor, currency, locale)}
      parse={(text) => parseAmount(text, currency, locale)}
      {...props}
    />
  );
}

const INVERSE_DIGITS = 6;

// `value` is an exchange rate. With `inverse` it is shown and typed the other way round.
export function RateInput({ inverse, ...props }) {
  const { locale } = useFormat();
  const shownOf = (rate) => (inverse && rate > 0 ? Number(inverseOf(rate).toPrecision(INVERSE_DIGITS)) : rate);
  function parse(text) {
    const read = parseDecimal(text, locale, LIMITS.rateDecimals);
    return inverse && read.value > 0 ? { value: inverseOf(read.value) } : read;
  }
  return <NumberInput toText={(rate) => decimalToText(shownOf(rate), locale)} parse={parse} {...props} />;
}

export function DecimalInput(props) {
  const { locale } = useFormat();
  return (
    <NumberInput
      toText={(number) => decimalToText(number, locale)}
      parse={(text) => parseDecimal(text, locale)}
      {...props}
    />
  );
}
