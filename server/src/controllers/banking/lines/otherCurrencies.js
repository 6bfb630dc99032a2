import { fromBase, isAboutWorth, toBase } from '#domain/exchange.js';
import { partsDue } from '#domain/instalments.js';
import { sumOf } from '#domain/money.js';
import { shareOut } from '#domain/pricing/index.js';
import { entriesWhere, postEntry, postingDate } from '../../books/index.js';
import { instalmentsOf } from '../../invoicing/index.js';
import { movementsWithIds } from './recorded.js';

// The sums that a client may have meant to pay: all, and of one split invoice the next instalment or all that are due.
async function likelySums(ctx, invoices) {
  const all = { amount: sumOf(invoices, 'balance'), worth: sumOf(invoices, 'baseBalance') };
  if (invoices.length > 1 || !invoices[0].hasInstalments) return [all];
  const [invoice] = invoices;
  const parts = partsDue({ ...invoice, instalments: await instalmentsOf(ctx, invoice) }, ctx.today);
  const firstOnes = parts.map((_part, at) => sumOf(parts.slice(0, at + 1), 'amount'));
  return [all, ...firstOnes.map((amount) => ({ amount, worth: toBase(amount, invoice, ctx.workspace.currency) }))];
}

// The receipt that a line's `cash` is for these invoices. In another currency, and unless it is said what the cash
// settles, it settles the likely sum that it is about worth, and any other counts at the first one's rate.
export async function receiptFor(ctx, cash, invoices, settles) {
  const base = ctx.workspace.currency;
  const currency = invoices[0]?.currency ?? base;
  if (currency === base) return { currency, amount: cash };
  const [meant] = (await likelySums(ctx, invoices))
    .filter(({ worth }) => isAboutWorth(cash, worth))
    .sort((a, b) => Math.abs(cash - a.worth) - Math.abs(cash - b.worth));
  const amount = settles ?? meant?.amount ?? Math.max(1, fromBase(cash, invoices[0], base));
  return { currency, amount, baseAmount: cash };
}

export async function foreignPaymentsIn(ctx, movements) {
  const ids = movements.filter(({ type }) => type === 'payment').map(({ parts }) => parts[0].paymentId);
  if (ids.length === 0) return [];
  const payments = ctx.db.selectFrom('payments').selectAll().where('id', 'in', ids);
  return payments.where('currency', '<>', ctx.workspace.currency).orderBy('id').execute();
}

// A payout's line that opened again has left its exchange difference in the books, and that goes with its payments.
export async function withEarlierDifferences(ctx, { line }, movements) {
  const parts = movements.flatMap((it) => it.parts);
  const earlier = await entriesWhere(ctx, { kind: 'exchange' })
    .select('id')
    .where('paymentId', 'in', [...new Set(parts.map(({ paymentId }) => paymentId))])
    .execute();
  const ids = earlier.map(({ id }) => id).filter((id) => !parts.some(({ recordId }) => recordId === id));
  const found = ids.length ? await movementsWithIds(ctx, line.bankAccountId, ids) : [];
  return [...movements, ...found.filter((it) => it && !it.isLinked)];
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
