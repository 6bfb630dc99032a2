import { sumOf } from '#domain/money.js';
import { notify, sendMail } from '../../notifications/index.js';
import { paymentValues } from '../attention/problems.js';
import { labelOf } from './parts.js';
import { findReceipted, hasReceipt, receiptOf } from './receiptPdf.js';

function receiptLineOf({ documentId, refunded, credit, due, paidInFull }) {
  if (!documentId) return refunded ? 'keptRefunded' : 'kept';
  if (refunded) return due ? 'refundedOpen' : 'refunded';
  if (credit) return 'excess';
  if (due) return 'open';
  return paidInFull ? 'settled' : 'closed';
}

async function mailReceipt(ctx, payment, { to, optional }) {
  const { parts, client, language, t, money, date } = await receiptOf(ctx, payment);
  function lineOf(part) {
    const credit = t('payments:toCredit', { amount: money(part.credit) });
    const amounts = { amount: money(part.amount), balance: money(part.due ?? 0), refunded: money(part.refunded) };
    return t(`payments:receiptLine.${receiptLineOf(part)}`, { number: part.number, ...amounts, credit });
  }
  const values = {
    client: { name: client.name },
    payment: {
      amount: money(sumOf(parts, 'amount')),
      date: date(payment.date),
      method: t(`terms:method.${payment.method}`),
      invoices: parts.map(lineOf).join('\n'),
    },
  };
  const link = payment.documentId ? `/documents/${payment.documentId}` : `/payments/${payment.id}`;
  const record = { recordId: payment.documentId ?? payment.id, link, area: 'invoices' };
  const content = { language, values, attachments: [{ kind: 'receipt', id: payment.id }], about: { id: payment.id } };
  return sendMail(ctx, { to: to || client.email, event: 'paymentReceipt', optional, ...content, ...record });
}

// A payment that was reversed while its receipt waited gets none.
export const receiptMailHooks = {
  check: async (ctx, { id }) => (hasReceipt(await ctx.db.find('payments', id)) ? {} : null),
};

export async function emailReceipt(ctx, { id, to }) {
  const payment = await findReceipted(ctx, id);
  await mailReceipt(ctx, payment, { to });
  ctx.audit('email', 'payment', payment, { label: await labelOf(ctx, payment) });
}

// Money that arrived by itself: staff are told, and the client gets a receipt.
export async function announcePayment(ctx, invoice, payment) {
  const values = paymentValues(invoice, payment.amount);
  await notify(ctx, { event: 'paymentReceived', area: 'invoices', link: `/documents/${invoice.id}`, values });
  // Trying out test keys on a real invoice must not thank a real client.
  if (!payment.testMode) await mailReceipt(ctx, payment, { optional: true });
}
