import { sql } from 'kysely';
import { addDays } from '#domain/dates.js';
import { startOfDay } from '#domain/zonedDays.js';

// The rows whose instant in `column` falls on these days of the workspace, both included.
export const onDays = (ctx, query, column, { from, to }) =>
  query
    .where(column, '>=', startOfDay(from, ctx.workspace.timeZone))
    .where(column, '<', startOfDay(addDays(to, 1), ctx.workspace.timeZone));

// [{ date, count }], by each period's first day. SQL cannot group by a zoned day on both databases, so each is a range.
export function countsByPeriod(ctx, table, column, periods) {
  const countIn = (period) =>
    onDays(ctx, ctx.db.selectFrom(table), column, period).select([
      sql`cast(${period.from} as text)`.as('date'),
      sql`count(*)`.as('count'),
    ]);
  return periods
    .map(countIn)
    .reduce((all, next) => all.unionAll(next))
    .execute();
}
