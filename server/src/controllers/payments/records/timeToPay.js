import { sql } from 'kysely';
import { daysFrom } from '#server/db/queries.js';

const LATEST_PAYMENTS = 50;

function latestPayments(ctx, partyId, among) {
  const received = ctx.db
    .selectFrom('payments')
    .select(['partyId', 'documentId'])
    .where('side', '=', 'sales')
    .where('status', '=', 'succeeded')
    .$if(Boolean(among), (it) => it.where('partyId', 'in', among));
  const newestFirst = sql`date desc, id desc`;
  // One client's are read straight from the end of an index.
  if (partyId) return received.where('partyId', '=', partyId).orderBy(newestFirst).limit(LATEST_PAYMENTS);
  const numbered = received.select(sql`row_number() over (partition by "partyId" order by ${newestFirst})`.as('place'));
  return ctx.db.selectFromQuery(numbered, 'numbered').selectAll().where('place', '<=', LATEST_PAYMENTS);
}

// A query for { id, usualDays } of one client, of those `among` some or of all: the median days from issue to the last
// payment, over the invoices that they settled most lately. SQLite has no median, so this averages the middle one or two.
export function usualDaysToPay(ctx, partyId, among) {
  const settled = ctx.db
    .selectFromQuery(latestPayments(ctx, partyId, among), 'latest')
    .innerJoin('documents', 'documents.id', 'latest.documentId')
    .select(['latest.partyId', 'documentId', daysFrom('issueDate', 'paidOn')(ctx).as('days')])
    .where('paidOn', 'is not', null)
    .distinct();
  const ranked = ctx.db
    .selectFromQuery(settled, 'settled')
    .select([
      'partyId',
      sql`case when days > 0 then days else 0 end`.as('taken'),
      sql`2 * row_number() over (partition by "partyId" order by days) - count(*) over (partition by "partyId")`.as(
        'fromMiddle',
      ),
    ]);
  return ctx.db
    .selectFromQuery(ranked, 'ranked')
    .select(['partyId as id', sql`cast(round(avg(taken)) as integer)`.as('usualDays')])
    .where(sql`"fromMiddle" between 0 and 2`)
    .groupBy('partyId');
}
