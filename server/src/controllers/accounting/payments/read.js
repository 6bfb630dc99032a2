import { sql } from 'kysely';
import { AREA_OF_SIDE } from '#domain/documents.js';
import { isRefundBooked } from '#domain/ledger.js';
import { sumOf } from '#domain/money.js';
import { SIDES } from '#domain/schemas/payments.js';
import { between, matching, page, total } from '#server/db/queries.js';
import { findDocument } from '../documents/find.js';

export async function findPayment(ctx, id) {
  const payment = await ctx.db.find('payments', id);
  ctx.demand(AREA_OF_SIDE[payment.side]);
  return payment;
}

// Adds each payment's refunds and chargebacks, how much they took back, and how much could still be refunded.
export async function withRefunds(ctx, payments) {
  const ids = payments.map(({ id }) => id);
  const all = ids.length ? await ctx.db.selectFrom('refunds').selectAll().where('paymentId', 'in', ids).execute() : [];
  return payments.map((payment) => {
    const refunds = all.filter(({ paymentId }) => paymentId === payment.id).sort((a, b) => (a.id < b.id ? -1 : 1));
    const sumWhere = (test) => sumOf(refunds.filter(test), 'amount');
    const [refunded, requested] = [sumWhere(isRefundBooked), sumWhere(({ status }) => status === 'requested')];
    const refundable = payment.status === 'succeeded' ? Math.max(0, payment.amount - refunded - requested) : 0;
    return Object.assign(payment, { refunds, refunded, refundable });
  });
}

// A column for `select`: the part of a payment that its invoice had no room for, and that became credit.
export const EXCESS = (eb) =>
  eb
    .selectFrom('ledgerEntries')
    .select(total('ledgerEntries.credit').as('sum'))
    .whereRef('ledgerEntries.paymentId', '=', 'payments.id')
    .where('ledgerEntries.kind', '=', 'payment')
    .as('credit');

// The search index serves only the table that a query starts from, and the words are the invoice's.
export function namedPayments(ctx, { searching = false } = {}) {
  const [first, second] = searching ? ['documents', 'payments'] : ['payments', 'documents'];
  const link = (join) =>
    join.onRef('documents.id', '=', 'payments.documentId').onRef('documents.workspaceId', '=', 'payments.workspaceId');
  return ctx.db
    .selectFrom(first)
    .innerJoin(second, link)
    .selectAll('payments')
    .select(['documents.number', 'documents.partyName']);
}

async function pageWithRefunds(ctx, ...paging) {
  const found = await page(...paging);
  return { ...found, items: await withRefunds(ctx, found.items) };
}

export async function listDocumentPayments(ctx, { id, ...input }) {
  await findDocument(ctx, id);
  return pageWithRefunds(ctx, namedPayments(ctx).where('documentId', '=', id), input, ['payments.id']);
}

const USUAL = { side: 'sales', method: 'bank', status: 'succeeded' };

// The other values have a small index each, which is used only when its condition is spelled out.
function narrowed(query, [name, value]) {
  if (!value) return query;
  const column = sql.ref(`payments.${name}`);
  const isUnusual = name in USUAL && value !== USUAL[name];
  return query.where(column, '=', value).$if(isUnusual, (it) => it.where(column, '<>', sql.lit(USUAL[name])));
}

export function listPayments(ctx, { side, partyId, method, status, bankAccountId, from, to, q, ...input }) {
  if (side) ctx.demand(AREA_OF_SIDE[side]);
  const viewable = SIDES.filter((it) => ctx.can(AREA_OF_SIDE[it]));
  const equal = { partyId, method, status, bankAccountId, side: side ?? (viewable.length === 1 ? viewable[0] : null) };
  const payments = Object.entries(equal).reduce(narrowed, namedPayments(ctx, { searching: Boolean(q) }));
  const query = matching(between(payments, 'date', from, to), q);
  return pageWithRefunds(ctx, query, input, ['payments.date', 'payments.id'], 'desc');
}

export async function showPayment(ctx, { id }) {
  await findPayment(ctx, id);
  const [payment] = await withRefunds(ctx, await namedPayments(ctx).where('payments.id', '=', id).execute());
  const { email } = await ctx.db.find('clients', payment.partyId);
  return { ...payment, partyEmail: email };
}
