import { filtered } from '#server/db/queries.js';
import { postEntry } from './postEntry.js';

// The entries that match and still stand: neither a reversal nor reversed.
export async function standingEntries(ctx, filters) {
  const entries = await filtered(ctx.db.selectFrom('ledgerEntries').selectAll(), filters).orderBy('id').execute();
  const reversed = new Set(entries.map((entry) => entry.reversesId));
  return entries.filter((entry) => !entry.reversesId && !reversed.has(entry.id));
}

// A mistake is undone by its opposite, of the same kind and date, so that the period it fell in comes right again.
export async function reverseEntries(ctx, filters) {
  const entries = await standingEntries(ctx, filters);
  for (const entry of entries.toReversed()) {
    const { kind, side, date, partyId, paymentId, returnId, bankAccountId, cash, paid, credited, credit } = entry;
    await postEntry(ctx, {
      ...{ kind, side, date, partyId, paymentId, returnId, bankAccountId, reversesId: entry.id },
      ...{ cash: 0 - cash, paid: 0 - paid, credited: 0 - credited, credit: 0 - credit },
      document: entry.documentId && (await ctx.db.find('documents', entry.documentId)),
    });
  }
  return entries;
}
