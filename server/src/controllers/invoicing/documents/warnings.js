import { sql } from 'kysely';
import { fold } from '#domain/text.js';
import { holdsText } from '#server/db/search.js';

const COLUMNS = ['id', 'type', 'status', 'number', 'supplierNumber'];

// A revision is no duplicate of the proposal that it replaces.
const mayRepeat = ({ id, sourceDocId, type }, other) =>
  other.type === type && other.status !== 'void' && other.id !== id && other.id !== sourceDocId;

// The databases ignore the case of A to Z only, so the folded search text finds the candidates.
async function billsNumbered(ctx, { partyId, supplierNumber }) {
  const wanted = fold(supplierNumber);
  const bills = await ctx.db
    .selectFrom('documents')
    .select(COLUMNS)
    .where('partyId', '=', partyId)
    .where(holdsText(sql.ref('searchText'), wanted))
    .execute();
  return bills.filter((bill) => fold(bill.supplierNumber) === wanted);
}

export async function warnOfDuplicates(ctx, document) {
  function warnOf(key, candidates) {
    const twin = candidates.find((other) => mayRepeat(document, other));
    if (twin) ctx.warn(key, { number: twin.number, supplierNumber: twin.supplierNumber });
  }
  const { partyId, issueDate, currency, total } = document;
  const alike = await ctx.db.rowsWith('documents', { partyId, issueDate, currency, total }, null, COLUMNS);
  warnOf('documents:duplicateDocument', alike);
  if (document.supplierNumber) warnOf('documents:sameBillNumber.duplicateDocument', await billsNumbered(ctx, document));
}
