import { filtered } from '#server/db/queries.js';

// A revision is no duplicate of the proposal that it replaces.
const anotherLiveDocument = (db, { id, sourceId, ...same }) =>
  filtered(db.selectFrom('documents').select('number'), same)
    .where('status', '<>', 'void')
    .where('id', 'not in', [id, sourceId])
    .limit(1);

export async function warnOfDuplicates(ctx, { id, sourceDocId, type, partyId, issueDate, total, supplierNumber }) {
  const anotherWith = async (same) =>
    (await ctx.db.cached('twin', { id, sourceId: sourceDocId ?? id, partyId, type, ...same }, anotherLiveDocument))[0];
  const twin = await anotherWith({ issueDate, total });
  if (twin) ctx.warn('documents:duplicateDocument', twin);
  const sameBill = supplierNumber && (await anotherWith({ supplierNumber }));
  if (sameBill) ctx.warn('documents:sameBillNumber.duplicateDocument', { ...sameBill, supplierNumber });
}
