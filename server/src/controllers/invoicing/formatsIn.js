import { formatDate } from '#domain/dates.js';
import { rateText } from '#domain/exchange.js';
import { formatDecimal, formatMoney, formatPercent } from '#domain/money.js';
import { translator } from '#server/config/translate.js';

// How figures read in a client's language, which need not be the caller's.
export const formatsIn = (ctx, language, { locale = language, currency = ctx.workspace.currency } = {}) => ({
  locale,
  t: translator(language),
  money: (amount, other = currency) => formatMoney(amount, other, locale),
  exchangeRate: (terms) => rateText(terms, ctx.workspace.currency, locale),
  date: (date) => formatDate(date, locale),
  decimal: (number) => formatDecimal(number, locale),
  percent: (number) => formatPercent(number, locale),
});
