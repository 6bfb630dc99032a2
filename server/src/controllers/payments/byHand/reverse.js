import { AREA_OF_SIDE } from '#domain/documents.js';
import { isRefundBooked } from '#domain/ledger.js';
import { conflict } from '#server/errors.js';
import { clearPaymentProblems } from '../attention/problems.js';
import { recordEvent } from '../../invoicing/index.js';
import { freeUpCredit, postingDate, reverseEntries } from '../../books/index.js';
import { labelOf, partsOf } from '../records/parts.js';
import { findPayment, withRefunds } from '../records/read.js';

// Money that never came cannot have settled another invoice either.
async function reopenWhatCreditPaid(ctx, payment) {
  const reopened = await freeUpCredit(ctx, payment, payment.amount, postingDate(ctx, 'credit'));
  for (const [invoice, amount] of reopened) await recordEvent(ctx, invoice, 'creditWithdrawn', { amount });
}

async function reversePart(ctx, before) {
  const { id, documentId, testMode } = before;
  const [{ refunds }] = await withRefunds(ctx, [{ ...before }]);
  const goesWithIt = ({ paymentId }) => testMode && paymentId === id;
  if (refunds.some((it) => isRefundBooked(it) && !goesWithIt(it))) throw conflict('payments:hasRefunds');
  if (!documentId) await reopenWhatCreditPaid(ctx, before);
  await reverseEntries(ctx, { paymentId: id }, ...refunds.filter(goesWithIt).map((it) => ({ refundId: it.id })));
  await ctx.db.updateTable('refunds').set({ status: 'reversed' }).where('paymentId', '=', id).execute();
  if (testMode) await clearPaymentProblems(ctx, id);
  const payment = await ctx.db.update('payments', before, { status: 'failed', reversedAt: ctx.now });
  const invoice = documentId && (await ctx.db.find('documents', documentId));
  if (invoice) await recordEvent(ctx, invoice, 'paymentReversed', { amount: payment.amount, relatedId: id });
  await ctx.publish('payment.reversed', payment);
  ctx.audit('reverse', 'payment', payment, { before, label: await labelOf(ctx, payment) });
}

// A provider's payment is real money, which only a refund undoes. One made in test mode is not.
// A receipt was one sum, so all its parts go together.
export async function reversePayment(ctx, { id }) {
  const payment = await findPayment(ctx, id);
  if ((payment.providerRef && !payment.testMode) || payment.status !== 'succeeded')
    throw conflict('payments:notReversible');
  for (const part of (await partsOf(ctx, payment)).toReversed()) await reversePart(ctx, part);
  return ctx.db.find('payments', id);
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
