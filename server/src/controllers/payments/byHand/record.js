import { TZDate } from '@date-fns/tz';
import { todayIn } from '#domain/dates.js';
import { sideOf } from '#domain/documents.js';
import { rateBetween, worthOnInvoice } from '#domain/exchange.js';
import { merged } from '#domain/merged.js';
import { invalid } from '#server/errors.js';
import { findActive } from '../../workspace/index.js';
import { recordEvent, findIssuedInvoice } from '../../invoicing/index.js';
import { exchangeGainOf, latestRateOf, postEntry, postingDate, rememberRate } from '../../books/index.js';
import { ownWordsOf } from '../records/search.js';

function timingOf(ctx, { date: typed, at }, invoice = { issueDate: ctx.today }) {
  const { timeZone } = ctx.workspace;
  const date = postingDate(ctx, 'payment', at ? todayIn(timeZone, at) : typed, { field: at ? 'at' : 'date', invoice });
  if (at || date === ctx.today) return { at: at ?? ctx.now, date };
  const [year, month, day] = date.split('-').map(Number);
  return { at: new Date(new TZDate(year, month - 1, day, 12, timeZone)).toISOString(), date };
}

// In the workspace's own currency, what moved in the bank is the amount itself.
export function checkBaseAmount(ctx, { currency, amount, baseAmount }) {
  const differs = Boolean(baseAmount) && baseAmount !== amount;
  if (differs && currency === ctx.workspace.currency) throw invalid({ baseAmount: 'sameAsAmount' });
}

// With no invoice, the money becomes the party's credit.
async function bookPayment(ctx, input, { partyId, side, invoice, label }) {
  if (input.bankAccountId) await findActive(ctx, 'bankAccounts', input.bankAccountId, 'bankAccountId');
  checkBaseAmount(ctx, input);
  const payment = await ctx.db.create(
    'payments',
    merged(input, timingOf(ctx, input, invoice), {
      documentId: invoice?.id,
      partyId,
      side,
      status: 'succeeded',
      ownWords: ownWordsOf(input),
    }),
  );
  const { amount, currency, date, at, bankAccountId } = payment;
  await postEntry(ctx, {
    document: invoice,
    ...{ kind: 'payment', partyId, side, currency, date, bankAccountId },
    paymentId: payment.id,
    cash: payment.baseAmount,
    [invoice ? 'paid' : 'credit']: amount,
  });
  if (invoice) await recordEvent(ctx, invoice, 'payment', { amount, at, relatedId: payment.id });
  await ctx.publish('payment.recorded', payment);
  ctx.audit('create', 'payment', payment, { label, changes: { amount: [null, amount] } });
  return merged(payment, { exchangeGain: await exchangeGainOf(ctx, payment) });
}

export async function recordPayment(ctx, { id, ...input }) {
  const invoice = await findIssuedInvoice(ctx, id);
  const baseAmount = input.baseAmount ?? worthOnInvoice(input.amount, invoice, ctx.workspace.currency);
  const payment = merged(input, { currency: invoice.currency, baseAmount });
  return bookPayment(ctx, payment, { partyId: invoice.partyId, side: sideOf(invoice), invoice, label: invoice.number });
}

export async function keepAsCredit(ctx, { partyId, side, ...input }) {
  const { name } = await ctx.db.find('clients', partyId, 'partyId');
  ctx.emit([`client:${partyId}`], 'changed');
  const { currency = ctx.workspace.currency, amount } = input;
  const baseAmount = input.baseAmount ?? (currency === ctx.workspace.currency ? amount : null);
  if (baseAmount === null) throw invalid({ baseAmount: 'required' });
  if (!latestRateOf(ctx, currency)) {
    const exchangeRate = rateBetween({ currency, amount, baseAmount }, ctx.workspace.currency);
    await rememberRate(ctx, { currency, exchangeRate });
  }
  return bookPayment(ctx, { ...input, currency, baseAmount }, { partyId, side, label: name });
}
