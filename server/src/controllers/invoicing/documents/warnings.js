import { sql } from 'kysely';
import { fold } from '#domain/text.js';
import { filtered } from '#server/db/queries.js';
import { holdsText } from '#server/db/search.js';

// A revision is no duplicate of the proposal that it replaces.
const otherLiveDocuments = (db, { id, sourceId, ...same }) =>
  filtered(db.selectFrom('documents').select('number'), same)
    .where('status', '<>', 'void')
    .where('id', 'not in', [id, sourceId]);

// The databases ignore the case of A to Z only, so the folded search text finds the candidates.
async function billNumbered(ctx, others, supplierNumber) {
  const wanted = fold(supplierNumber);
  const bills = await otherLiveDocuments(ctx.db, others)
    .select('supplierNumber')
    .where(holdsText(sql.ref('searchText'), wanted))
    .execute();
  return bills.find((bill) => fold(bill.supplierNumber) === wanted);
}

export async function warnOfDuplicates(ctx, document) {
  const { id, sourceDocId, type, partyId, issueDate, currency, total, supplierNumber } = document;
  const others = { id, sourceId: sourceDocId ?? id, partyId, type };
  const twin = await otherLiveDocuments(ctx.db, { ...others, issueDate, currency, total })
    .limit(1)
    .executeTakeFirst();
  if (twin) ctx.warn('documents:duplicateDocument', twin);
  const sameBill = supplierNumber && (await billNumbered(ctx, others, supplierNumber));
  if (sameBill) ctx.warn('documents:sameBillNumber.duplicateDocument', sameBill);
}
