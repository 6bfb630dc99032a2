import { sql } from 'kysely';
import { splitOf } from '#domain/cashBasis.js';
import { DOCUMENT_TYPES, sideOf, typesBookedOn } from '#domain/documents.js';
import { isBooked } from '#domain/figures.js';
import { between, page } from '#server/db/queries.js';
import { asBooked, BOOKED_COLUMNS } from '../books/index.js';

// Every invoice and return that was issued in the period, void ones too, as they explain gaps in the numbers.
export const issuedIn = (ctx, sides, { from, to }) =>
  between(ctx.db.selectFrom('documents'), 'issueDate', from, to)
    .where(sql`type || ''`, 'in', sides.flatMap(typesBookedOn))
    .where('sentAt', 'is not', null);

const COLUMNS = `id type number status imported issueDate dueDate partyName supplierNumber parties
  paidAmount creditedAmount writtenOff currency exchangeRate total`.split(/\s+/);

// A line with several taxes is in the `subtotal` of the first, and in the `taxedAmount` of each.
export const registerCells = ({ name, taxRate, category, base, net, tax, expensed }, sign = 1) => ({
  taxName: name,
  taxRate,
  category,
  taxedAmount: sign * base + 0,
  subtotal: sign * net + 0,
  taxTotal: sign * (tax + expensed) + 0,
  expensedTax: sign * expensed + 0,
  total: sign * (net + tax + expensed) + 0,
});

function rowsOf({ parties, currency, total, ...document }, lines) {
  const sign = isBooked(document) ? DOCUMENT_TYPES[document.type].sign : 0;
  return [...splitOf(sideOf(document), lines).values()]
    .sort((a, b) => a.taxRate - b.taxRate)
    .map((row, at) => ({
      ...document,
      billedIn: currency,
      billedTotal: at === 0 ? sign * total + 0 : null,
      taxNumber: parties?.party.taxNumber,
      vatId: parties?.party.vatId,
      ...registerCells(row, sign),
    }));
}

// One page of a register, with a row for each document and tax. Returns are negative and what is not booked is 0,
// so its columns add up to the period's sales or purchases, and their tax.
export async function registerOf(ctx, side, { from, to, ...paging }) {
  const issued = issuedIn(ctx, [side], { from, to }).select(COLUMNS);
  const { items: documents, nextCursor } = await page(issued, paging, ['issueDate', 'id']);
  const linesById = new Map(documents.map(({ id }) => [id, []]));
  if (documents.length === 0) return { items: [], nextCursor };
  const lines = await ctx.db
    .selectFrom('documentLines')
    .select(['documentId', ...BOOKED_COLUMNS])
    .where('documentId', 'in', [...linesById.keys()])
    .execute();
  for (const line of lines) linesById.get(line.documentId).push(asBooked(line));
  return { items: documents.flatMap((document) => rowsOf(document, linesById.get(document.id))), nextCursor };
}
