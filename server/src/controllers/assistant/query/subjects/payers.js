import { sql } from 'kysely';
import { clientRefs, days, daysFrom, lookUp } from './parts.js';

const LATEST_PAYMENTS = 50;

function settledLately(ctx, { refs }) {
  const client = refs.find(({ kind, excluded }) => kind === 'client' && !excluded);
  const payments = ctx.db
    .selectFrom('payments')
    .innerJoin('documents', 'documents.id', 'payments.documentId')
    .select(['payments.partyId', 'documentId', daysFrom('issueDate', 'paidOn')(ctx).as('days')])
    .select(
      sql`row_number() over (partition by payments."partyId" order by payments.date desc, payments.id desc)`.as(
        'place',
      ),
    )
    .where('payments.side', '=', 'sales')
    .where('payments.status', '=', 'succeeded')
    .$if(Boolean(client), (it) => it.where('payments.partyId', '=', client.id));
  return ctx.db
    .selectFromQuery(payments, 'latest')
    .where('place', '<=', LATEST_PAYMENTS)
    .where('days', 'is not', null)
    .groupBy(['partyId', 'days', 'documentId']);
}

// SQLite has no median, so this averages the middle one or two.
function medians(ctx, plan) {
  const settled = settledLately(ctx, plan).select([
    'partyId',
    sql`case when days > 0 then days else 0 end`.as('taken'),
    sql`2 * row_number() over (partition by "partyId" order by days) - count(*) over (partition by "partyId")`.as(
      'fromMiddle',
    ),
  ]);
  return ctx.db
    .selectFromQuery(settled, 'settled')
    .select(['partyId as id', sql`cast(round(avg(taken)) as integer)`.as('usualDays')])
    .where(sql`"fromMiddle" between 0 and 2`)
    .groupBy('partyId');
}

// "Usually pays in" of a client's card, for every client at once. A test holds the two to the same figure.
export const payers = {
  areas: ['invoices'],
  from: (ctx, plan) => ctx.db.selectFromQuery(medians(ctx, plan), 'payers'),
  isDerived: true,
  measures: { daysToPay: days('usualDays', { unsummed: true }) },
  note: 'usualDays',
  refs: clientRefs('id'),
  lists: 'client',
  order: { by: 'daysToPay', direction: 'desc' },
  row: {
    columns: ['id', lookUp('clients', 'name', 'payers.id').as('name')],
    present: (ctx, { id, name }) => ({ ...(ctx.can('crm') && { type: 'client', id }), label: name }),
  },
};
