import { worthOnInvoice } from '#domain/exchange.js';
import { comesAfter } from '#server/providers/payments/reports.js';
import { clearUnconfirmed, flagProblem } from '../attention/problems.js';
import { accountForProvider } from '../records/usualAccounts.js';
import { connectionTo } from '../gateways/gateway.js';
import { recordEvent } from '../../invoicing/index.js';
import { placeCash } from '../../books/index.js';
import { announcePayment } from '../records/announce.js';
import { ownWordsOf } from '../records/search.js';
import { outdateCheckouts } from './outdate.js';
import { providerTiming } from './timing.js';

const accountFor = async (ctx, provider) =>
  (await connectionTo(ctx, provider))?.bankAccountId ?? accountForProvider(ctx, provider);

async function savePayment(ctx, checkout, invoice, { status, paymentRef, amount, at }) {
  const before = checkout.paymentId && (await ctx.db.find('payments', checkout.paymentId));
  const providerRef = paymentRef ?? (before ?? checkout).providerRef;
  const values = {
    ...{ status, providerRef, amount: amount || checkout.amount, ownWords: ownWordsOf({ providerRef }) },
    currency: invoice.currency,
    baseAmount: worthOnInvoice(amount || checkout.amount, invoice, ctx.workspace.currency),
    ...providerTiming(ctx, at, checkout.createdAt),
    bankAccountId: before?.bankAccountId ?? (await accountFor(ctx, checkout.provider)),
  };
  if (before) return ctx.db.update('payments', before, values);
  return ctx.db.create('payments', {
    ...values,
    side: 'sales',
    partyId: invoice.partyId,
    documentId: invoice.id,
    method: checkout.provider,
    testMode: checkout.testMode,
  });
}

const OUTCOMES = {
  async pending(ctx, invoice, payment) {
    await outdateCheckouts(ctx, invoice.id);
    await recordEvent(ctx, invoice, 'paymentPending', { amount: payment.amount, relatedId: payment.id });
  },
  async failed(ctx, invoice, { id, amount }) {
    await recordEvent(ctx, invoice, 'paymentFailed', { amount, relatedId: id });
    if (invoice.unpaid) await flagProblem(ctx, 'paymentFailed', invoice, { paymentId: id, amount });
  },
  async succeeded(ctx, invoice, payment) {
    const { id, amount, at, date, bankAccountId } = payment;
    const placed = await placeCash(ctx, invoice, payment, { kind: 'payment', paymentId: id, date, bankAccountId });
    await recordEvent(ctx, invoice, 'payment', { amount, at, relatedId: id });
    await ctx.publish('payment.recorded', payment);
    await announcePayment(ctx, placed.document, payment);
    if (placed.entry.credit)
      await flagProblem(ctx, 'overpaid', invoice, { paymentId: id, amount: placed.entry.credit });
  },
};

// The one place where a provider's word becomes a payment, whether it came by webhook, by polling or with the client.
// A report that is not ahead of what we have changes nothing.
export async function applyPaymentReport(ctx, checkoutId, report) {
  const before = await ctx.db.find('checkouts', checkoutId);
  const isForeign = report.status === 'succeeded' && report.currency && report.currency !== before.currency;
  const status = isForeign ? 'foreign' : report.status;
  if (!comesAfter(status, before.status)) return before;

  const invoice = await ctx.db.find('documents', before.documentId);
  const payment = OUTCOMES[status] && (await savePayment(ctx, before, invoice, report));
  const changes = { status, paymentId: payment?.id ?? before.paymentId, changedAt: ctx.now, nextCheckAt: ctx.now };
  const checkout = await ctx.db.update('checkouts', before, changes);
  if (before.status === 'abandoned') await clearUnconfirmed(ctx, before);
  if (isForeign) await flagProblem(ctx, 'foreignCurrency', invoice, { amount: before.amount });
  if (!payment) return checkout;

  await OUTCOMES[status](ctx, invoice, payment);
  const audited = { status: [before.paymentId && before.status, status], amount: [null, payment.amount] };
  ctx.audit(before.paymentId ? 'edit' : 'create', 'payment', payment, {
    module: 'invoices',
    label: invoice.number,
    changes: audited,
  });
  ctx.emit([`client:${invoice.partyId}`], 'changed');
  return checkout;
}
