import { conflict } from '#server/pipeline/errors.js';
import { findDocument } from '../documents/find.js';
import { recordEvent } from '../documents/history.js';
import { reverseEntries } from '../ledger/reverseEntries.js';

export async function reversePayment(ctx, { id }) {
  const before = await ctx.db.find('payments', id);
  const invoice = await findDocument(ctx, before.documentId);
  if (before.providerRef || before.status !== 'succeeded') throw conflict('payments:notReversible');
  await reverseEntries(ctx, { paymentId: id });
  const payment = await ctx.db.update('payments', before, { status: 'failed', reversedAt: ctx.now });
  await recordEvent(ctx, invoice, 'paymentReversed', { amount: payment.amount, relatedId: id });
  ctx.audit('reverse', 'payment', payment, { before, label: invoice.number });
  return payment;
}
