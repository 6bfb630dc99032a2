import { formatDate } from '#domain/dates.js';
import { formatMoney, sumOf } from '#domain/money.js';
import { translator } from '#server/config/translate.js';
import { conflict } from '#server/pipeline/errors.js';
import { notify, sendMail } from '../../notifications/index.js';
import { paymentValues } from '../attention/problems.js';
import { findPayment, namedPayments } from './read.js';

// One receipt covers every invoice that the sum was spread over.
async function mailReceipt(ctx, payment, { to, optional }) {
  const parts = await namedPayments(ctx)
    .select('documents.balance')
    .where(payment.receiptId ? 'receiptId' : 'payments.id', '=', payment.receiptId ?? payment.id)
    .where('payments.status', '=', 'succeeded')
    .orderBy('payments.id')
    .execute();
  const client = await ctx.db.find('clients', payment.partyId);
  const language = client.language ?? ctx.workspace.defaultLanguage;
  const [t, money] = [translator(language), (minor) => formatMoney(minor, ctx.workspace.currency, language)];
  const lineOf = ({ number, amount, balance }) =>
    t(balance ? 'payments:receiptLine.open' : 'payments:receiptLine.settled', {
      number,
      amount: money(amount),
      balance: money(balance),
    });
  const values = {
    client: { name: client.name },
    payment: {
      amount: money(sumOf(parts, 'amount')),
      date: formatDate(payment.date, language),
      method: t(`terms:method.${payment.method}`),
      invoices: parts.map(lineOf).join('\n'),
    },
  };
  const record = { recordId: payment.documentId, link: `/documents/${payment.documentId}`, area: 'invoices' };
  return sendMail(ctx, { to: to || client.email, event: 'paymentReceipt', language, values, optional, ...record });
}

export async function emailReceipt(ctx, { id, to }) {
  const payment = await findPayment(ctx, id);
  if (payment.side !== 'sales' || payment.status !== 'succeeded') throw conflict('payments:noReceipt');
  await mailReceipt(ctx, payment, { to });
  ctx.audit('email', 'payment', payment, { label: (await ctx.db.find('documents', payment.documentId)).number });
}

// Money that arrived by itself: staff are told, and the client gets a receipt.
export async function announcePayment(ctx, invoice, payment) {
  const values = paymentValues(ctx, invoice, payment.amount);
  await notify(ctx, { event: 'paymentReceived', area: 'invoices', link: `/documents/${invoice.id}`, values });
  // Trying out test keys on a real invoice must not thank a real client.
  if (!payment.testMode) await mailReceipt(ctx, payment, { optional: true });
}
