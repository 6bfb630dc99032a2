import { postingDate } from '../ledger/postingDate.js';
import { moveRefund } from '../payments/moveRefund.js';

// A refund that we asked for may be reported before our own call has its answer, so it is also known by our id.
async function refundFor(ctx, payment, { ref, ourId, kind, amount }) {
  const refunds = await ctx.db.selectFrom('refunds').selectAll().where('paymentId', '=', payment.id).execute();
  const known =
    refunds.find((it) => it.providerRef === ref) ?? refunds.find((it) => it.id === ourId && !it.providerRef);
  if (known) return known;
  const { id: paymentId, side, partyId, method, bankAccountId } = payment;
  const values = { kind, amount, paymentId, side, partyId, method, bankAccountId };
  return ctx.db.create('refunds', { ...values, status: 'requested', date: postingDate(ctx, 'provider') });
}

export async function applyRefundReports(ctx, paymentId, reports) {
  const payment = await ctx.db.find('payments', paymentId);
  if (payment.status !== 'succeeded') return;
  for (const report of reports) {
    const refund = await refundFor(ctx, payment, report);
    if (report.step <= refund.step) continue;
    await moveRefund(ctx, refund, { status: report.status, step: report.step, providerRef: report.ref });
    await watchClosely(ctx, paymentId);
  }
}

export const watchClosely = (ctx, paymentId) =>
  ctx.db
    .updateTable('checkouts')
    .set({ changedAt: ctx.now, nextCheckAt: ctx.now })
    .where('paymentId', '=', paymentId)
    .execute();
