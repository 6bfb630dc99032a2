import { memoize } from './memoize.js';

const GROUPED = /^[1-9]\d{0,2}((\D\d{3})+|(\D\d{2})+\D\d{3})$/;

export const decimalMarkOf = memoize((locale) => (new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.'));

function splitAtDecimalMark(digits, locale, places) {
  const at = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  const mark = digits[at];
  if (at < 0 || digits.indexOf(mark) < at) return { whole: digits, fraction: '' };

  const [whole, fraction] = [digits.slice(0, at), digits.slice(at + 1)];
  const looksLikeThousands = mark !== decimalMarkOf(locale) && /^[1-9]\d{0,2}$/.test(whole) && fraction.length === 3;
  if (!looksLikeThousands) return { whole, fraction };
  return places < 3 ? { whole: digits, fraction: '' } : { error: 'ambiguousNumber' };
}

// Reads a typed number into exact decimal text. Either mark may be the decimal one, as keypads offer only one of them.
export function readNumber(text, locale, places) {
  const [, minus, digits] = /^(?:([-−])|\+)?\s*([\d.,][\d.,'’\s]*)$/.exec(text.trim()) ?? [];
  if (!digits || !/\d/.test(digits)) return { error: text.trim() ? 'number' : 'required' };

  const { whole, fraction, error } = splitAtDecimalMark(digits, locale, places);
  if (error) return { error };
  if (/\D/.test(fraction) || (/\D/.test(whole) && !GROUPED.test(whole))) return { error: 'number' };
  if (/[1-9]/.test(fraction.slice(places))) return { error: 'tooManyDecimals' };
  return { text: `${minus ? '-' : ''}${whole.replace(/\D/g, '') || 0}.${fraction || 0}` };
}
