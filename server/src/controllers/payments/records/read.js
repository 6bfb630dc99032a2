import { sql } from 'kysely';
import { AREA_OF_SIDE } from '#domain/documents.js';
import { isRefundBooked } from '#domain/ledger.js';
import { sumOf } from '#domain/money.js';
import { total } from '#server/db/queries.js';
import { exchangeGainOf } from '../../books/index.js';

export async function findPayment(ctx, id) {
  const payment = await ctx.db.find('payments', id);
  ctx.demand(AREA_OF_SIDE[payment.side]);
  return payment;
}

// A refund of credit by hand may draw on several payments, and each lists its own share of it.
const sharesOfCreditRefunds = (ctx, paymentIds) =>
  ctx.db
    .selectFrom('ledgerEntries as entries')
    .innerJoin('refunds', 'refunds.id', 'entries.refundId')
    .selectAll('refunds')
    .select(['entries.paymentId as drawnOn', 'entries.credit', 'entries.cash'])
    .where('entries.paymentId', 'in', paymentIds)
    .where('entries.credit', '<', 0)
    .where('refunds.paymentId', 'is', null)
    .execute();

async function refundsOf(ctx, paymentIds) {
  if (paymentIds.length === 0) return [];
  const own = await ctx.db.selectFrom('refunds').selectAll().where('paymentId', 'in', paymentIds).execute();
  const shares = await sharesOfCreditRefunds(ctx, paymentIds);
  return [
    ...own.map((refund) => ({ ...refund, drawnOn: refund.paymentId })),
    ...shares.map((refund) => ({
      ...refund,
      amount: -refund.credit,
      baseAmount: -refund.cash,
      wholeAmount: refund.amount,
    })),
  ].sort((a, b) => (a.id < b.id ? -1 : 1));
}

// Adds each payment's refunds and chargebacks, how much they took back, and how much could still be refunded.
export async function withRefunds(ctx, payments) {
  const ids = payments.map(({ id }) => id);
  const all = await refundsOf(ctx, ids);
  return payments.map((payment) => {
    const refunds = all.filter(({ drawnOn }) => drawnOn === payment.id);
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

const ACCOUNT_NAME = sql`(select name from "bankAccounts" where "bankAccounts".id = payments."bankAccountId")`;
export const PARTY_NAME = sql`coalesce(documents."partyName", (select name from clients where clients.id = payments."partyId"))`;

// A search index serves only the table that a query starts from, which is `first`.
export function namedPayments(ctx, first = 'payments') {
  const link = (join) =>
    join.onRef('documents.id', '=', 'payments.documentId').onRef('documents.workspaceId', '=', 'payments.workspaceId');
  const from = ctx.db.selectFrom(first);
  return (first === 'payments' ? from.leftJoin('documents', link) : from.innerJoin('payments', link))
    .selectAll('payments')
    .select(['documents.number', PARTY_NAME.as('partyName'), ACCOUNT_NAME.as('bankAccountName')]);
}

export async function showPayment(ctx, { id }) {
  await findPayment(ctx, id);
  const [payment] = await withRefunds(ctx, await namedPayments(ctx).where('payments.id', '=', id).execute());
  const { email } = await ctx.db.find('clients', payment.partyId);
  const ofReceipt = namedPayments(ctx).where('receiptId', '=', payment.receiptId).orderBy('payments.id');
  const parts = payment.receiptId ? await ofReceipt.where('payments.status', '=', payment.status).execute() : [];
  return { ...payment, partyEmail: email, parts, exchangeGain: await exchangeGainOf(ctx, payment) };
}
