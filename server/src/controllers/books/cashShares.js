import { cashSharesOf, countsOnCashBasis, subjectOf } from '#domain/cashBasis.js';
import { linesOf } from './linesOf.js';
import { linesWithDocuments } from './lineTotals.js';
import { keyedSums } from './taxTotals.js';

// Keeps the cash basis up with an entry that was just posted. An imported invoice's tax is in another tool's books.
export async function addCashShares(ctx, entry, invoice) {
  if (!countsOnCashBasis(entry) || invoice?.imported) return;
  const subject = subjectOf(entry);
  const ofSubject = entry.documentId ? { documentId: subject } : { returnId: subject };
  const entries = await ctx.db.rowsWith('ledgerEntries', ofSubject, 'id');
  const lines = [];
  for (const id of new Set([subject, ...entries.map(({ returnId }) => returnId).filter(Boolean)])) {
    lines.push(...(await linesOf(ctx, id)));
  }
  for (const share of cashSharesOf(entries, lines).filter(({ entryId }) => entryId === entry.id)) {
    const [identity, sums] = keyedSums(share);
    await ctx.db.insert('cashShares', share);
    await ctx.db.accumulate('dailyCashTotals', { date: share.date, side: share.side, ...identity }, sums);
  }
}

// Recomputed for `verify`.
export async function cashSharesFromLedger(db) {
  const lines = linesWithDocuments({ db })
    .select(['documentId', 'kind', 'amount', 'taxes'])
    .where('imported', '=', false);
  return cashSharesOf(await db.selectFrom('ledgerEntries').selectAll().orderBy('id').execute(), await lines.execute());
}
