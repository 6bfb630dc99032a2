import { between, total } from '#server/db/queries.js';

const FIGURES = ['revenue', 'expenses', 'collected', 'unpaid', 'payable'];

export const dailyTotalsBetween = (ctx, { from, to } = {}) =>
  between(ctx.db.selectFrom('dailyTotals'), 'date', from, to);

// Reads one row a day, however many documents there are. With no period, all time.
export const figuresBetween = (ctx, period, names = FIGURES) =>
  dailyTotalsBetween(ctx, period)
    .select(names.map((name) => total(name).as(name)))
    .executeTakeFirst();
