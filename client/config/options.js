import { LANGUAGE_NAMES, LANGUAGES } from '#domain/languages.js';
import { CURRENCIES } from '#domain/money.js';

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export const PAPER_OPTIONS = ['A4', 'Letter'].map((value) => ({ value, label: value }));

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CHF', 'MXN'];

// Hermes has no Intl.DisplayNames, but a formatted amount can spell its currency out.
function nameOf(currency, locale) {
  const options = {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  };
  const name = new Intl.NumberFormat(locale, options).format(2).replace('2', '').trim();
  return name.charAt(0).toUpperCase() + name.slice(1);
}

export const currencyOptions = (locale) =>
  [...new Set([...COMMON_CURRENCIES, ...CURRENCIES])].map((value) => ({
    value,
    label: value,
    detail: nameOf(value, locale),
  }));
