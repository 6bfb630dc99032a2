import { AREA_OF_SIDE } from '#domain/documents.js';
import { isRefundBooked } from '#domain/ledger.js';
import { conflict } from '#server/errors.js';
import { clearPaymentProblems } from '../attention/problems.js';
import { findDocument, recordEvent } from '../../invoicing/index.js';
import { reverseEntries } from '../../books/index.js';
import { withRefunds } from '../records/read.js';

// A provider's payment is real money, which only a refund undoes. One made in test mode is not.
export async function reversePayment(ctx, { id }) {
  const before = await ctx.db.find('payments', id);
  const invoice = await findDocument(ctx, before.documentId);
  if ((before.providerRef && !before.testMode) || before.status !== 'succeeded')
    throw conflict('payments:notReversible');
  const [{ refunds }] = await withRefunds(ctx, [{ ...before }]);
  const goesWithIt = ({ paymentId }) => before.testMode && paymentId === id;
  if (refunds.some((it) => isRefundBooked(it) && !goesWithIt(it))) throw conflict('payments:hasRefunds');
  await reverseEntries(ctx, { paymentId: id }, ...refunds.filter(goesWithIt).map((it) => ({ refundId: it.id })));
  await ctx.db.updateTable('refunds').set({ status: 'reversed' }).where('paymentId', '=', id).execute();
  if (before.testMode) await clearPaymentProblems(ctx, id);
  const payment = await ctx.db.update('payments', before, { status: 'failed', reversedAt: ctx.now });
  await recordEvent(ctx, invoice, 'paymentReversed', { amount: payment.amount, relatedId: id });
  await ctx.publish('payment.reversed', payment);
  ctx.audit('reverse', 'payment', payment, { before, label: invoice.number });
  return payment;
}

export async function reverseRefund(ctx, { id }) {
  const before = await ctx.db.find('refunds', id);
  ctx.demand(AREA_OF_SIDE[before.side]);
  if (before.providerRef || before.status !== 'succeeded') throw conflict('payments:refundNotReversible');
  await reverseEntries(ctx, { refundId: id });
  const refund = await ctx.db.update('refunds', before, { status: 'reversed' });
  ctx.audit('reverse', refund.kind, refund, { before, label: (await ctx.db.find('clients', refund.partyId)).name });
  return refund;
}
