import Big from 'big.js';
import { decimalsOf } from './currencies.js';
import { groupBy } from './groupBy.js';
import { LIMITS } from './limits.js';
import { memoize } from './memoize.js';
import { decimalMarkOf, readNumber } from './numbers.js';

export { CURRENCIES, decimalsOf } from './currencies.js';

// Halves go away from zero. Adding 0 turns -0 into 0.
export const roundToMinor = (exact) => Number(exact.round(0, Big.roundHalfUp).toFixed(0)) + 0;

export const percentOf = (amount, percent) => roundToMinor(Big(amount).times(percent).times('0.01'));

export const sumOf = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

// Rows that may be in several currencies add up to [{ currency, amount }].
export const sumsByCurrency = (rows, field) =>
  [...groupBy(rows, (row) => row.currency)].map(([currency, own]) => ({ currency, amount: sumOf(own, field) }));

// 1999 USD is "19.99": the spelling for files and payment providers.
export const toMajorText = (minor, currency) =>
  Big(minor)
    .div(10 ** decimalsOf(currency))
    .toFixed(decimalsOf(currency));

export const fromMajorText = (text, currency) => roundToMinor(Big(text).times(10 ** decimalsOf(currency)));

const moneyFormatIn = (currencyDisplay) =>
  memoize((currency, locale) => {
    const digits = decimalsOf(currency);
    const places = { minimumFractionDigits: digits, maximumFractionDigits: digits };
    return new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay, ...places });
  });
const [moneyFormat, codeFormat] = [moneyFormatIn('symbol'), moneyFormatIn('code')];

const decimalFormat = memoize(
  (locale) => new Intl.NumberFormat(locale, { maximumFractionDigits: LIMITS.decimalPlaces }),
);

export const formatMoney = (minor, currency, locale) =>
  moneyFormat(currency, locale).format(Number(toMajorText(minor + 0, currency)));

const signOf = memoize((currency) =>
  new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' }).format(0),
);

// For a firm's clients. Where its `own` currency is another dollar or peso, a bare "$" could be either: the code is written.
export function formatMoneyOfFirm(minor, currency, locale, own = currency) {
  const text = formatMoney(minor, currency, locale);
  const isBare = currency !== own && text.includes('$') && !/\p{L}/u.test(text) && signOf(own).includes('$');
  return isBare ? codeFormat(currency, locale).format(Number(toMajorText(minor + 0, currency))) : text;
}

export const formatSums = (sums, locale, own) =>
  sums.map(({ amount, currency }) => formatMoneyOfFirm(amount, currency, locale, own)).join(' + ');

export const formatDecimal = (number, locale) => decimalFormat(locale).format(number);

export const formatPercent = (number, locale) =>
  `${formatDecimal(number, locale)}${locale.startsWith('en') ? '' : '\u00a0'}%`;

export const amountToText = (minor, currency, locale) =>
  toMajorText(minor, currency).replace('.', decimalMarkOf(locale));

export const decimalToText = (number, locale) => Big(number).toFixed().replace('.', decimalMarkOf(locale));

export function parseAmount(typed, currency, locale) {
  const { text, error } = readNumber(typed, locale, decimalsOf(currency));
  return error ? { error } : { value: fromMajorText(text, currency) };
}

export function parseDecimal(typed, locale, places = LIMITS.decimalPlaces) {
  const { text, error } = readNumber(typed, locale, places);
  return error ? { error } : { value: Number(text) + 0 };
}
