import { splitOf, TAX_IDENTITY, TAX_SUMS } from '#domain/cashBasis.js';
import { DOCUMENT_TYPES, sideOf } from '#domain/documents.js';
import { isBooked } from '#domain/figures.js';
import { asBooked, BOOKED_COLUMNS } from './baseFigures.js';
import { IS_BOOKED, linesWithDocuments } from './lineTotals.js';

// A row of a split as [identity, sums].
export const keyedSums = (row, sign = 1) => [
  Object.fromEntries(TAX_IDENTITY.map((name) => [name, row[name]])),
  Object.fromEntries(TAX_SUMS.map((name) => [name, sign * row[name]])),
];

const taxRowsOf = (document, lines, sign) =>
  [...splitOf(sideOf(document), lines).values()].map((row) => keyedSums(row, sign));

const dayOf = (document) => ({ date: document.issueDate, side: sideOf(document) });

// Keeps the rows behind the tax report, when a document enters the books or leaves them.
export async function updateTaxTotals(ctx, document, lines, sign) {
  for (const [identity, sums] of taxRowsOf(document, lines, sign)) {
    await ctx.db.accumulate('dailyTaxTotals', { ...dayOf(document), ...identity }, sums);
  }
  if (!isBooked(document)) return ctx.db.deleteFrom('bookedTaxes').where('documentId', '=', document.id).execute();
  const rows = taxRowsOf(document, lines).map(([identity, sums]) => ({
    documentId: document.id,
    ...identity,
    ...sums,
  }));
  await ctx.db.insertMany('bookedTaxes', rows);
}

const bookedLines = (db, within) =>
  within(linesWithDocuments({ db }), 'documents.id')
    .select(['documentId', 'type', 'issueDate', ...BOOKED_COLUMNS])
    .where(IS_BOOKED)
    .execute();

// Both tables, recomputed from the lines of a page of documents, for `verify`.
export const taxByDocument = async (db, within) =>
  (await bookedLines(db, within)).flatMap((line) =>
    taxRowsOf(line, [asBooked(line)]).map(([identity, sums]) => ({
      documentId: line.documentId,
      ...identity,
      ...sums,
    })),
  );

export const taxByDay = async (db, within) =>
  (await bookedLines(db, within)).flatMap((line) =>
    taxRowsOf(line, [asBooked(line)], DOCUMENT_TYPES[line.type].sign).map(([identity, sums]) => ({
      ...dayOf(line),
      ...identity,
      ...sums,
    })),
  );
