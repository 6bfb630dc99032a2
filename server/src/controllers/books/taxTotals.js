import { DOCUMENT_TYPES, sideOf } from '#domain/documents.js';
import { isBooked } from '#domain/figures.js';
import { taxesOf } from '#domain/pricing/index.js';
import { IS_BOOKED, linesWithDocuments } from './lineTotals.js';

export const TAX_IDENTITY = ['taxId', 'taxRate', 'category', 'name'];
export const TAX_SUMS = ['base', 'net', 'tax', 'expensed'];

// A document's rows of bookedTaxes, each as [identity, sums].
function taxRowsOf(document, lines, sign = 1) {
  return taxesOf(lines).map(({ id, name, rate, category, base, net, amount, unrecoverable }) => {
    const expensed = sideOf(document) === 'purchases' ? unrecoverable : 0;
    return [
      { taxId: id ?? '', taxRate: rate, category, name },
      { base: sign * base, net: sign * net, tax: sign * (amount - expensed), expensed: sign * expensed },
    ];
  });
}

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

const bookedLines = (db) =>
  linesWithDocuments({ db })
    .select(['documentId', 'type', 'issueDate', 'kind', 'amount', 'taxes'])
    .where(IS_BOOKED)
    .execute();

// Both tables, recomputed from the lines for `verify`.
export const taxByDocument = async (db) =>
  (await bookedLines(db)).flatMap((line) =>
    taxRowsOf(line, [line]).map(([identity, sums]) => ({ documentId: line.documentId, ...identity, ...sums })),
  );

export const taxByDay = async (db) =>
  (await bookedLines(db)).flatMap((line) =>
    taxRowsOf(line, [line], DOCUMENT_TYPES[line.type].sign).map(([identity, sums]) => ({
      ...dayOf(line),
      ...identity,
      ...sums,
    })),
  );
