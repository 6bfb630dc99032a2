import { formatDate } from '#domain/dates.js';
import { formatDecimal, formatMoney, formatPercent } from '#domain/money.js';
import { translator } from '#server/config/translate.js';

// How figures read in a client's language, which need not be the caller's.
export const formatsIn = (ctx, language) => ({
  t: translator(language),
  money: (amount) => formatMoney(amount, ctx.workspace.currency, language),
  date: (date) => formatDate(date, language),
  decimal: (number) => formatDecimal(number, language),
  percent: (number) => formatPercent(number, language),
});
