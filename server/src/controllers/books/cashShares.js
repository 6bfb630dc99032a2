import { cashSharesOf, countsOnCashBasis, subjectOf } from '#domain/cashBasis.js';
import { merged } from '#domain/merged.js';
import { asBooked, BOOKED_COLUMNS } from './baseFigures.js';
import { linesOf } from './linesOf.js';
import { linesWithDocuments } from './lineTotals.js';
import { keyedSums } from './taxTotals.js';

const ENTRY_COLUMNS =
  'id kind side date documentId returnId reversesId baseSettled baseCredit exchangeDifference'.split(' ');
const LINE_COLUMNS = ['documentId', ...BOOKED_COLUMNS];

// The cash basis is in the workspace's currency, at the invoice's rate. A credit note's parts add up to its baseTotal.
function valued({
  id,
  kind,
  side,
  date,
  documentId,
  returnId,
  reversesId,
  baseSettled,
  baseCredit,
  exchangeDifference,
}) {
  const [paid, credited, credit] =
    kind === 'return' ? [0, baseSettled, baseCredit + exchangeDifference] : [baseSettled, 0, 0];
  return { id, kind, side, date, documentId, returnId, reversesId, paid, credited, credit };
}

// Keeps the cash basis up with an entry that was just posted. An imported invoice's tax is in another tool's books.
export async function addCashShares(ctx, entry, invoice) {
  if (!countsOnCashBasis(valued(entry)) || invoice?.imported) return;
  const subject = subjectOf(entry);
  const ofSubject = entry.documentId ? { documentId: subject } : { returnId: subject };
  const entries = await ctx.db.rowsWith('ledgerEntries', ofSubject, 'id', ENTRY_COLUMNS);
  const lines = [];
  for (const id of new Set([subject, ...entries.map(({ returnId }) => returnId).filter(Boolean)])) {
    lines.push(...(await linesOf(ctx, id, LINE_COLUMNS)).map(asBooked));
  }
  for (const share of cashSharesOf(entries.map(valued), lines).filter(({ entryId }) => entryId === entry.id)) {
    const [identity, sums] = keyedSums(share);
    await ctx.db.insert('cashShares', share);
    await ctx.db.accumulate('dailyCashTotals', merged({ date: share.date, side: share.side }, identity), sums);
  }
}

// Recomputed for `verify`, for a page of documents. Their credit notes may be in other pages.
export async function cashSharesFromLedger(db, within) {
  const ledger = db.selectFrom('ledgerEntries').select(ENTRY_COLUMNS);
  const entries = [
    ...(await within(ledger, 'documentId').execute()),
    ...(await within(ledger, 'returnId').execute()).filter((it) => !it.documentId),
  ].sort((a, b) => (a.id < b.id ? -1 : 1));
  const ids = [...new Set(entries.flatMap(({ documentId, returnId }) => [documentId, returnId]).filter(Boolean))];
  if (ids.length === 0) return [];
  const lines = linesWithDocuments({ db }).select(LINE_COLUMNS).where('documents.id', 'in', ids);
  return cashSharesOf(entries.map(valued), (await lines.where('imported', '=', false).execute()).map(asBooked));
}
