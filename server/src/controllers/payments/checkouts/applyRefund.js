import { worthOfPart } from '#domain/exchange.js';
import { moveRefund } from '../records/moveRefund.js';
import { providerTiming } from './timing.js';

// A refund that we asked for may be reported before our own call has its answer, so it is also known by our id.
async function refundFor(ctx, payment, { ref, ourId, kind, amount }, date) {
  const refunds = await ctx.db.selectFrom('refunds').selectAll().where('paymentId', '=', payment.id).execute();
  const known =
    refunds.find((it) => it.providerRef === ref) ?? refunds.find((it) => it.id === ourId && !it.providerRef);
  if (known) return known;
  const { id: paymentId, side, partyId, currency, method, bankAccountId } = payment;
  const values = { kind, amount, paymentId, side, partyId, currency, method, bankAccountId };
  return ctx.db.create('refunds', { ...values, baseAmount: worthOfPart(amount, payment), status: 'requested', date });
}

export async function applyRefundReports(ctx, paymentId, reports) {
  const payment = await ctx.db.find('payments', paymentId);
  if (payment.status !== 'succeeded') return;
  for (const report of reports) {
    const timing = providerTiming(ctx, report.at, payment.at);
    const refund = await refundFor(ctx, payment, report, timing.date);
    if (report.step <= refund.step) continue;
    const changes = { status: report.status, step: report.step, providerRef: report.ref };
    // Until its first report, a refund that we asked for has the day on which we asked.
    await moveRefund(ctx, refund, { ...changes, date: refund.step ? refund.date : timing.date }, { timing });
    await watchClosely(ctx, paymentId);
  }
}

export const watchClosely = (ctx, paymentId) =>
  ctx.db
    .updateTable('checkouts')
    .set({ changedAt: ctx.now, nextCheckAt: ctx.now })
    .where('paymentId', '=', paymentId)
    .execute();
