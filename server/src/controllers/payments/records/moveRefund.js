import { AREA_OF_SIDE } from '#domain/documents.js';
import { isRefundBooked } from '#domain/ledger.js';
import { clearChargebackProblems, clearRefundProblems, flagProblem } from '../attention/problems.js';
import { recordEvent } from '../../invoicing/index.js';
import { entriesWhere, sumOver, giveBack, takeBack } from '../../books/index.js';
import { payOutCredit } from './payOutCredit.js';

async function book(ctx, refund, payment, { at, date = refund.date }) {
  await takeBack(ctx, refund, payment, date);
  const isChargeback = refund.kind === 'chargeback';
  await ctx.publish(isChargeback ? 'payment.chargedBack' : 'payment.refunded', payment);
  if (!payment.documentId) return;
  const invoice = await ctx.db.find('documents', payment.documentId);
  const about = { paymentId: payment.id, refundId: refund.id, amount: refund.amount };
  await recordEvent(ctx, invoice, isChargeback ? 'chargedBack' : 'refunded', {
    amount: refund.amount,
    relatedId: payment.id,
    note: refund.note,
    at: at ?? ctx.now,
  });
  await (isChargeback ? flagProblem(ctx, 'chargedBack', invoice, about) : clearRefundProblems(ctx, payment.id));
  const lost = -(await sumOver(entriesWhere(ctx, { refundId: refund.id }), 'unrecovered'));
  if (lost > 0) await flagProblem(ctx, 'unrecovered', invoice, { ...about, amount: lost });
}

async function undo(ctx, before, payment, { at = ctx.now, date = ctx.today }) {
  const excess = isRefundBooked(before) ? await giveBack(ctx, before, date) : 0;
  if (isRefundBooked(before)) await ctx.publish('payment.restored', payment);
  const invoice = await ctx.db.find('documents', payment.documentId);
  const about = { paymentId: payment.id, refundId: before.id, amount: before.amount };
  const isChargeback = before.kind === 'chargeback';
  await recordEvent(ctx, invoice, isChargeback ? 'chargebackWon' : 'refundFailed', {
    amount: before.amount,
    relatedId: payment.id,
    at,
  });
  await clearChargebackProblems(ctx, before.id);
  if (!isChargeback) await flagProblem(ctx, 'refundFailed', invoice, about);
  else if (excess) await flagProblem(ctx, 'overpaid', invoice, { ...about, amount: excess });
}

// The one function that changes a refund's status, and the books with it.
// `quietly` is for a refusal that the person who asked is about to read. `timing` is the provider's own.
export async function moveRefund(ctx, before, changes, { quietly = false, timing = {} } = {}) {
  const refund = await ctx.db.update('refunds', before, changes);
  if (refund.status === before.status) return refund;
  const payment = refund.paymentId && (await ctx.db.find('payments', refund.paymentId));
  if (isRefundBooked(refund) && !isRefundBooked(before))
    await (payment ? book(ctx, refund, payment, timing) : payOutCredit(ctx, refund));
  if (refund.status === 'failed' && !quietly) await undo(ctx, before, payment, timing);

  const { name } = await ctx.db.find('clients', refund.partyId);
  const audited = { status: [before.status, refund.status], amount: [null, refund.amount] };
  ctx.audit('refund', refund.kind, refund, { module: AREA_OF_SIDE[refund.side], label: name, changes: audited });
  ctx.emit([`client:${refund.partyId}`], 'changed');
  return refund;
}
