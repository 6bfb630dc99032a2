import { conflict } from '#server/errors.js';
import { entriesWhere, postEntry, postingDate, reclaimCredit, reverseEntries, sumOver } from '../../books/index.js';
import { presentDocument, findIssuedInvoice } from './find.js';
import { recordEvent } from './history.js';

export async function writeOffBalance(ctx, { id, reason, date }) {
  const before = await findIssuedInvoice(ctx, id);
  if (before.balance === 0) throw conflict('documents:nothingDue', { number: before.number });
  const { document } = await postEntry(ctx, {
    kind: 'writeOff',
    document: before,
    date: postingDate(ctx, 'writeOff', date, { invoice: before }),
    credited: before.balance,
    note: reason,
  });
  await recordEvent(ctx, document, 'writtenOff', { amount: before.balance, note: reason });
  ctx.audit('writeOff', 'document', document, { before });
  return presentDocument(ctx, document);
}

// The write-off stays in its own period, which may be closed.
async function recoverToday(ctx, invoice) {
  const date = postingDate(ctx, 'credit');
  // In another currency a write-off took the invoice's last cent, which converting the amount again could miss.
  const worth = await sumOver(entriesWhere(ctx, { documentId: invoice.id, kind: 'writeOff' }), 'baseSettled');
  await postEntry(ctx, {
    kind: 'writeOff',
    document: invoice,
    date,
    credited: -invoice.writtenOff,
    baseSettled: -worth,
  });
  await reclaimCredit(ctx, invoice.id, { date });
}

// What was written off before the latest recovery is undone already.
async function reverseWriteOffs(ctx, { id: documentId }) {
  const entries = await entriesWhere(ctx, { documentId, kind: 'writeOff' }).selectAll().orderBy('id').execute();
  const recovery = entries.findLastIndex(({ credited, reversesId }) => credited < 0 && !reversesId);
  await reverseEntries(ctx, ...entries.slice(recovery + 1).map(({ id }) => ({ id })));
}

export async function undoWriteOff(ctx, { id, asOfToday }) {
  const before = await findIssuedInvoice(ctx, id);
  if (!before.writtenOff) throw conflict('documents:notWrittenOff', { number: before.number });
  await (asOfToday ? recoverToday : reverseWriteOffs)(ctx, before);
  const document = await ctx.db.find('documents', id);
  await recordEvent(ctx, document, 'writeOffUndone', { amount: document.balance - before.balance });
  ctx.audit('undoWriteOff', 'document', document, { before });
  return presentDocument(ctx, document);
}
