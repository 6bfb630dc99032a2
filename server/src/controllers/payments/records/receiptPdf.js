import { sql } from 'kysely';
import { sumOf } from '#domain/money.js';
import { tablePdf } from '#server/pdf/index.js';
import { conflict } from '#server/errors.js';
import { formatsIn } from '../../invoicing/index.js';
import { EXCESS, findPayment, namedPayments, withRefunds } from './read.js';

const IS_PAID_IN_FULL = sql`case when documents."paidAmount" = documents.total then 1 else 0 end`.as('paidInFull');

export const hasReceipt = ({ side, status }) => side === 'sales' && status === 'succeeded';

export async function findReceipted(ctx, id) {
  const payment = await findPayment(ctx, id);
  if (!hasReceipt(payment)) throw conflict('payments:noReceipt');
  return payment;
}

// One receipt covers every invoice that the sum was spread over, and speaks the client's language.
export async function receiptOf(ctx, payment) {
  const parts = await namedPayments(ctx)
    .select([EXCESS, 'documents.balance as due', IS_PAID_IN_FULL])
    .where(payment.receiptId ? 'receiptId' : 'payments.id', '=', payment.receiptId ?? payment.id)
    .where('payments.status', '=', 'succeeded')
    .orderBy('payments.id')
    .execute();
  const client = await ctx.db.find('clients', payment.partyId);
  const language = client.language ?? ctx.workspace.defaultLanguage;
  return {
    parts: await withRefunds(ctx, parts),
    client,
    language,
    ...formatsIn(ctx, language, { currency: payment.currency }),
  };
}

// Call it outside a transaction.
export async function receiptPdf(ctx, payment) {
  const { parts, client, language, t, money, date } = await receiptOf(ctx, payment);
  const [received, refunded] = [sumOf(parts, 'amount'), sumOf(parts, 'refunded')];
  const word = (key) => t(`payments:receipt.${key}`);
  const refundRows = [
    [word('refunded'), money(-refunded)],
    [word('kept'), money(received - refunded), 'strong'],
  ];
  return tablePdf(ctx, {
    language,
    party: client,
    partyLabel: word('payer'),
    title: word('title'),
    subtitle: date(payment.date),
    fileName: `${word('title')} ${parts[0].number ?? client.name} ${payment.date}.pdf`,
    firmLabel: word('payee'),
    watermark: payment.testMode && word('test'),
    facts: [
      [word('date'), date(payment.date)],
      [word('method'), t(`terms:method.${payment.method}`)],
      ...(payment.reference ? [[word('reference'), payment.reference]] : []),
    ],
    columns: [
      { label: t('terms:type.salesInvoice') },
      { label: t('payments:receipt.dueOn', { date: date(ctx.today) }), align: 'right' },
      { label: word('received'), align: 'right' },
    ],
    rows: parts.map(({ number, due, amount, credit }) => [
      number ? { text: number, note: credit > 0 && t('payments:toCredit', { amount: money(credit) }) } : word('credit'),
      number ? money(due) : '',
      money(amount),
    ]),
    totals: [[word('received'), money(received), 'strong'], ...(refunded ? refundRows : [])],
  });
}

export const showReceiptPdf = async (ctx, { id }) => ({
  ...(await receiptPdf(ctx, await findReceipted(ctx, id))),
  inline: true,
});

export const attachReceipt = async (ctx, { id }) => receiptPdf(ctx, await ctx.db.find('payments', id));
