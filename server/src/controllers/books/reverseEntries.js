import { postEntry } from './postEntry.js';
import { postingDate } from './postingDate.js';
import { reclaimCredit } from './reclaimCredit.js';

const AMOUNTS = ['cash', 'paid', 'credited', 'credit', 'unrecovered', 'baseSettled', 'baseCredit', 'baseUnrecovered'];

// The entries that match any of the filters and still stand: neither a reversal nor reversed.
async function standingEntries(ctx, filters) {
  const matches = (eb) => eb.or(filters.map((it) => eb.and(it)));
  const entries = await ctx.db.selectFrom('ledgerEntries').selectAll().where(matches).orderBy('id').execute();
  const reversed = new Set(entries.map((entry) => entry.reversesId));
  return entries.filter((entry) => !entry.reversesId && !reversed.has(entry.id));
}

// A mistake is undone by its opposite, of the same kind and date, so that the period it fell in comes right again.
export async function reverseEntries(ctx, ...filters) {
  const entries = await standingEntries(ctx, filters);
  for (const entry of entries.toReversed()) {
    const { kind, side, partyId, currency, paymentId, refundId, returnId, bankAccountId } = entry;
    const date = postingDate(ctx, kind === 'payment' ? 'reversal' : 'undoing', entry.date);
    const opposites = AMOUNTS.map((name) => [name, 0 - entry[name]]);
    await postEntry(ctx, {
      ...{ kind, side, date, partyId, currency, paymentId, refundId, returnId, bankAccountId, reversesId: entry.id },
      ...Object.fromEntries(opposites),
      worth: 0 - entry.baseSettled - entry.baseCredit - entry.baseUnrecovered - entry.exchangeDifference,
      document: entry.documentId && (await ctx.db.find('documents', entry.documentId)),
    });
    if (entry.cash && bankAccountId) await ctx.publish('cash.leftAccount', entry);
  }
  for (const { documentId, date } of entries) if (documentId) await reclaimCredit(ctx, documentId, { date });
  return entries;
}
