import { when } from '#server/providers/payments/failure.js';
import { moveRefund } from '../records/moveRefund.js';
import { applyRefundReports } from './applyRefund.js';

const refundsOf = (ctx, paymentId) => ctx.db.selectFrom('refunds').selectAll().where('paymentId', '=', paymentId);

// A refusal keeps the refund's step at 0, so that the provider's own report of it would still be believed.
export const giveUpRefund = (ctx, { id }, options) =>
  ctx.transact(async (tx) => {
    const refund = await tx.db.find('refunds', id);
    if (refund.status === 'requested') await moveRefund(tx, refund, { status: 'failed' }, options);
  });

// The refund's id is the request's key, so asking again never refunds twice.
export async function sendRefund(ctx, gateway, payment, refund) {
  const report = await gateway.refund(payment, refund);
  await ctx.transact((tx) => applyRefundReports(tx, payment.id, [{ ...report, ourId: refund.id }]));
}

// Books what happened to a payment after it succeeded, and repeats the refund requests that got no answer.
export async function syncRefunds(ctx, gateway, checkout) {
  const payment = await ctx.db.find('payments', checkout.paymentId);
  if (payment.reversedAt) return;
  const standing = await refundsOf(ctx, payment.id).where('kind', '=', 'chargeback').execute();
  const known = standing.map(({ providerRef, amount }) => ({ ref: providerRef, amount }));
  const book = (reports) => reports.length && ctx.transact((tx) => applyRefundReports(tx, payment.id, reports));

  // Keys that may not read disputes must not keep refunds from being seen.
  await book(await gateway.listChargebacks({ payment, known }).catch(when(['keys', 'missing', 'refused'], () => [])));
  await book(await gateway.listRefunds({ payment, checkout }));
  for (const refund of await refundsOf(ctx, payment.id).where('status', '=', 'requested').execute()) {
    await sendRefund(ctx, gateway, payment, refund).catch(
      when(['refused', 'missing', 'keys'], () => giveUpRefund(ctx, refund)),
    );
  }
}
