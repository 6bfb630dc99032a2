import { usualDaysToPay } from '#server/controllers/payments/index.js';
import { clientRefs, days, lookUp } from './parts.js';
import { sql } from 'kysely';
import { daysFrom } from '#server/db/queries.js';
import { indexedInvoices, IS_ISSUED } from './documents.js';

const clientIn = ({ refs }) => refs.find(({ kind, excluded }) => kind === 'client' && !excluded);

const MOST_SUSPECTS = 200;

// A client's median lies between their quickest and slowest invoice, which an index gives for all at once. So a ranking
// of many is first run on those with the most extreme invoice, and stands if none of the others could beat its last row.
async function rankedQuickly(ctx, plan, run) {
  const isPlainRanking =
    plan.limit && plan.order.by === 'daysToPay' && plan.refs.length + plan.thresholds.length === 0 && !plan.also;
  if (!isPlainRanking) return run(plan);
  const { direction } = plan.order;
  const extreme = sql`${sql.raw(direction === 'desc' ? 'max' : 'min')}(${daysFrom('issueDate', 'paidOn')(ctx)})`;
  const paid = indexedInvoices.from(ctx).where(IS_ISSUED).where('paidOn', 'is not', null).groupBy('partyId');
  const suspects = await paid
    .select(['partyId', extreme.as('days')])
    .orderBy('days', direction)
    .limit(MOST_SUSPECTS)
    .execute();
  if (suspects.length < MOST_SUSPECTS) return run(plan);
  const outcome = await run({ ...plan, among: suspects.map(({ partyId }) => partyId) });
  const [last, edge] = [outcome.rows.at(-1)?.value, Math.max(0, suspects.at(-1).days)];
  const stands = outcome.rows.length >= plan.limit && (direction === 'desc' ? last >= edge : last <= edge);
  return stands ? { ...outcome, count: outcome.rows.length } : run(plan);
}

// "Usually pays in" of a client's card, for every client at once.
export const payers = {
  areas: ['invoices'],
  from: (ctx, plan) => ctx.db.selectFromQuery(usualDaysToPay(ctx, clientIn(plan)?.id, plan.among), 'payers'),
  shortcut: rankedQuickly,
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
