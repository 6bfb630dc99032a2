import { fromBase, isAboutWorth } from '#domain/exchange.js';
import { sumOf } from '#domain/money.js';
import { shareOut } from '#domain/pricing/index.js';
import { postEntry, postingDate } from '../../books/index.js';

// The receipt that a line's `cash` is for these invoices. In another currency, and unless it is said what the cash
// settles, about their worth settles them in full, and any other sum counts at the first one's rate.
export function receiptFor({ workspace: { currency: base } }, cash, invoices, settles) {
  const currency = invoices[0]?.currency ?? base;
  if (currency === base) return { currency, amount: cash };
  const isInFull = isAboutWorth(cash, sumOf(invoices, 'baseBalance'));
  const amount = settles ?? (isInFull ? sumOf(invoices, 'balance') : Math.max(1, fromBase(cash, invoices[0], base)));
  return { currency, amount, baseAmount: cash };
}

export async function foreignPaymentsIn(ctx, movements) {
  const ids = movements.filter(({ type }) => type === 'payment').map(({ parts }) => parts[0].paymentId);
  if (ids.length === 0) return [];
  const payments = ctx.db.selectFrom('payments').selectAll().where('id', 'in', ids);
  return payments.where('currency', '<>', ctx.workspace.currency).orderBy('id').execute();
}

// Books what a payout shows the provider's own rate to have made of these payments, on the payout's day.
export async function addExchangeDifference(ctx, booking, payments, difference, bankAccountId) {
  const date = postingDate(ctx, 'transfer', booking.line.date);
  const shares = shareOut(
    difference,
    payments.map(({ baseAmount }) => baseAmount),
  );
  for (const [at, { id: paymentId, documentId, partyId, side, currency }] of payments.entries()) {
    const cash = shares[at];
    if (cash === 0) continue;
    const about = { paymentId, documentId, partyId, side, currency, bankAccountId };
    const { entry } = await postEntry(ctx, { kind: 'exchange', date, cash, ...about });
    booking.addRecord('exchange', entry, bankAccountId === booking.line.bankAccountId ? cash : 0);
  }
}
