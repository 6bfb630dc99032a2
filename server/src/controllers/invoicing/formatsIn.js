import { formatDate } from '#domain/dates.js';
import { formatDecimal, formatMoney, formatPercent } from '#domain/money.js';
import { translator } from '#server/config/translate.js';

// How figures read in a client's language, which need not be the caller's.
export const formatsIn = (ctx, language, locale = language) => ({
  t: translator(language),
  money: (amount) => formatMoney(amount, ctx.workspace.currency, locale),
  date: (date) => formatDate(date, locale),
  decimal: (number) => formatDecimal(number, locale),
  percent: (number) => formatPercent(number, locale),
});
