import { officialNameIn } from '#domain/countries/presets.js';
import { formatDate } from '#domain/dates.js';
import { rateText } from '#domain/exchange.js';
import { formatDecimal, formatMoneyOfFirm, formatPercent } from '#domain/money.js';
import { translator } from '#server/config/translate.js';

// How figures read in a client's language, which need not be the caller's.
export const formatsIn = (ctx, language, { locale = language, currency = ctx.workspace.currency } = {}) => ({
  locale,
  t: translator(language),
  money: (amount, other = currency) => formatMoneyOfFirm(amount, other, locale, ctx.workspace.currency),
  exchangeRate: (terms) => rateText(terms, ctx.workspace.currency, locale),
  taxName: (name) => officialNameIn(language, ctx.workspace.country, name) || translator(language)('pdf:taxName'),
  date: (date) => formatDate(date, locale),
  decimal: (number) => formatDecimal(number, locale),
  percent: (number) => formatPercent(number, locale),
});
