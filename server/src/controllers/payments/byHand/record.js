import { TZDate } from '@date-fns/tz';
import { todayIn } from '#domain/dates.js';
import { sideOf } from '#domain/documents.js';
import { findActive } from '../../workspace/index.js';
import { recordEvent, findIssuedInvoice } from '../../invoicing/index.js';
import { postEntry, postingDate } from '../../books/index.js';
import { ownWordsOf } from '../records/search.js';

function timingOf(ctx, invoice, { date: typed, at }) {
  const { timeZone } = ctx.workspace;
  const date = postingDate(ctx, 'payment', at ? todayIn(timeZone, at) : typed, { field: at ? 'at' : 'date', invoice });
  if (at || date === ctx.today) return { at: at ?? ctx.now, date };
  const [year, month, day] = date.split('-').map(Number);
  return { at: new Date(new TZDate(year, month - 1, day, 12, timeZone)).toISOString(), date };
}

export async function recordPayment(ctx, { id, ...input }) {
  const invoice = await findIssuedInvoice(ctx, id);
  if (input.bankAccountId) await findActive(ctx, 'bankAccounts', input.bankAccountId, 'bankAccountId');
  const payment = await ctx.db.create('payments', {
    ...input,
    ...timingOf(ctx, invoice, input),
    documentId: id,
    partyId: invoice.partyId,
    side: sideOf(invoice),
    status: 'succeeded',
    ownWords: ownWordsOf(input),
  });
  const { amount, date, at, bankAccountId } = payment;
  await postEntry(ctx, {
    kind: 'payment',
    document: invoice,
    paymentId: payment.id,
    date,
    bankAccountId,
    cash: amount,
    paid: amount,
  });
  await recordEvent(ctx, invoice, 'payment', { amount, at, relatedId: payment.id });
  await ctx.publish('payment.recorded', payment);
  ctx.audit('create', 'payment', payment, { label: invoice.number, changes: { amount: [null, amount] } });
  return payment;
}
