import { sql } from 'kysely';
import { sumOf } from '#domain/money.js';
import { total } from '#server/db/queries.js';
import { dailyTotalsBetween } from '../books/index.js';

const MONTH = sql`substr(date, 1, 7)`;

// Revenue, expenses or collected. A month in which the figure did not move has no row.
export async function figureByMonth(ctx, figure, period) {
  const rows = await dailyTotalsBetween(ctx, period)
    .select([MONTH.as('month'), total(figure).as('amount')])
    .where(figure, '<>', 0)
    .groupBy(MONTH)
    .orderBy('month')
    .execute();
  return { total: sumOf(rows, 'amount'), rows };
}
