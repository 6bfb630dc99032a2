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

const moneyFormat = memoize((currency, locale) => {
  const digits = decimalsOf(currency);
  const options = { style: 'currency', currency, minimumFractionDigits: digits, maximumFractionDigits: digits };
  return new Intl.NumberFormat(locale, options);
});

const decimalFormat = memoize(
  (locale) => new Intl.NumberFormat(locale, { maximumFractionDigits: LIMITS.decimalPlaces }),
);

export const formatMoney = (minor, currency, locale) =>
  moneyFormat(currency, locale).format(Number(toMajorText(minor + 0, currency)));

export const formatSums = (sums, locale) =>
  sums.map(({ amount, currency }) => formatMoney(amount, currency, locale)).join(' + ');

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
