// A revision is no duplicate of the proposal that it replaces.
const otherLiveDocuments = (ctx, { id, type, partyId, sourceDocId }) =>
  ctx.db
    .selectFrom('documents')
    .select('number')
    .where('partyId', '=', partyId)
    .where('type', '=', type)
    .where('status', '<>', 'void')
    .where('id', 'not in', [id, sourceDocId ?? id])
    .limit(1);

export async function warnOfDuplicates(ctx, document) {
  const { issueDate, total, supplierNumber } = document;
  const others = otherLiveDocuments(ctx, document);
  const twin = await others.where('issueDate', '=', issueDate).where('total', '=', total).executeTakeFirst();
  if (twin) ctx.warn('documents:duplicateDocument', twin);
  const sameBill = supplierNumber && (await others.where('supplierNumber', '=', supplierNumber).executeTakeFirst());
  if (sameBill) ctx.warn('documents:sameBillNumber.duplicateDocument', { ...sameBill, supplierNumber });
}
