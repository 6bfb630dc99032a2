import Big from 'big.js';
import { CURRENCIES } from '#domain/money.js';
import { readNumber } from '#domain/numbers.js';

const LONGEST_NUMBER = 60;
const LOCALE_OF_MARK = { point: 'en', comma: 'de' };
const CURRENCY = new RegExp(
  `[A-Z]{0,3}\\p{Sc}|(?<![a-z])(${CURRENCIES.join('|')}|euros?|kr|fr|rs|zł|kč|r)(?![a-z])\\.?`,
  'giu',
);
const FULL_WIDTH = /[！-～]/g;
const SCIENTIFIC = /^\d([.,]\d+)?e[+-]?\d{1,2}$/i;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

// A cell without what accountants and spreadsheets put around its digits: "(1.200,- €)" is minus "1.200".
export function unwrapNumber(cell) {
  const text = cell.slice(0, LONGEST_NUMBER + 1).replace(FULL_WIDTH, (it) => it.normalize('NFKC'));
  const bare = text.replace(CURRENCY, '').replace(/%|[.,][-–]+(?=\W*$)/g, '');
  const isNegative = /^\s*(\(.*\)|[-−–].*|.*-)\s*$/.test(bare);
  const digits = bare.replace(/^\s*[-−–+(]|[-)]\s*$/g, '').trim();
  return { digits: text.length > LONGEST_NUMBER ? '' : digits, isNegative, sign: text.match(CURRENCY)?.[0] };
}

// What one cell shows of its column's decimal mark: 'point', 'comma', 'either' or nothing.
export function markShownBy(cell) {
  const { digits } = unwrapNumber(cell);
  const last = /[.,](?=\d+$)/.exec(digits)?.[0];
  if (!last || /[^\d.,'’\s]/.test(digits)) return undefined;
  if (THOUSANDS_OR_DECIMALS.test(digits)) return 'either';
  const isRepeated = digits.indexOf(last) < digits.lastIndexOf(last);
  return (last === '.') === isRepeated ? 'comma' : 'point';
}

// Answers { value } as a Big, or { error }. `mark` settles only what the cell itself leaves open.
export function parseNumber(cell, mark) {
  if (typeof cell === 'number') return { value: Big(cell) };
  const { digits, isNegative } = unwrapNumber(String(cell));
  const signed = (text) => ({ value: Big(text).times(isNegative ? -1 : 1) });
  if (SCIENTIFIC.test(digits)) return signed(digits.replace(',', '.'));
  const isOpen = THOUSANDS_OR_DECIMALS.test(digits);
  if (isOpen && !mark) return { error: 'ambiguousNumber' };
  const isThousands = isOpen && digits.includes(',') === (mark === 'point');
  const { text, error } = readNumber(digits, LOCALE_OF_MARK[mark ?? 'point'], isThousands ? 0 : LONGEST_NUMBER);
  return error ? { error: 'notANumber' } : signed(text);
}

// 19.989999999999998 is how a spreadsheet holds 19.99.
export const isFloatNoise = (value, rounded) => !value.round(5).eq(value) && value.minus(rounded).abs().lt('0.0001');
