import { ISSUED_STATUSES } from '#domain/documents.js';
import { addQuantities, NOTHING_RETURNED, priceReturnedLine, sumLines } from '#domain/totals.js';
import { conflict, invalid, notFound } from '#server/errors.js';
import { linesOf } from '../../books/index.js';
import { checkLineItems, itemsOn } from './lines.js';

const together = (a, b) => ({ qty: addQuantities(a.qty, b.qty), amount: a.amount + b.amount, tax: a.tax + b.tax });

// The invoice's lines, each with what issued returns have taken back and the quantity that is left.
export async function returnableLines(ctx, invoiceId) {
  const returnedLines = await ctx.db
    .selectFrom('documents')
    .innerJoin('documentLines', 'documentLines.documentId', 'documents.id')
    .select(['sourceLineId', 'qty', 'amount', 'tax'])
    .where('sourceDocId', '=', invoiceId)
    .where('status', 'in', ISSUED_STATUSES)
    .execute();
  const returned = new Map();
  for (const line of returnedLines) {
    returned.set(line.sourceLineId, together(returned.get(line.sourceLineId) ?? NOTHING_RETURNED, line));
  }
  return (await linesOf(ctx, invoiceId)).map((line) => {
    const taken = returned.get(line.id) ?? NOTHING_RETURNED;
    return { ...line, returned: taken, qtyLeft: addQuantities(line.qty, -taken.qty) };
  });
}

function priceWanted(soldLines, wanted) {
  const unused = new Map(soldLines.map((line) => [line.id, line]));
  return wanted.map(({ lineId, qty }, index) => {
    if (!unused.has(lineId)) throw notFound(`lines[${index}].lineId`);
    const { returned, qtyLeft, ...sold } = unused.get(lineId);
    unused.delete(lineId);
    if (Math.sign(qty) !== Math.sign(sold.qty)) throw invalid({ [`lines[${index}].qty`]: 'positive' });
    if (Math.abs(qty) > Math.abs(qtyLeft)) throw conflict('documents:returnExceedsSale', {}, `lines[${index}].qty`);
    return { ...sold, qty, ...priceReturnedLine(sold, qty, returned), sourceLineId: lineId };
  });
}

// Prices a return at the invoice's own prices. Without `wanted`, all that is left.
export async function priceReturn(ctx, invoiceId, wanted) {
  const soldLines = await returnableLines(ctx, invoiceId);
  const allLeft = soldLines
    .filter((line) => line.qtyLeft !== 0)
    .map((line) => ({ lineId: line.id, qty: line.qtyLeft }));
  const lines = priceWanted(soldLines, wanted ?? allLeft);
  // Returning goods but not the invoice's negative lines could credit more than was billed. Lines that deduct a
  // deposit are no such discount, as the deposit billed them: settleDeal limits the deal as a whole.
  const billed = sumLines(soldLines.filter((line) => !line.sourceLineId)).total;
  const creditable = billed - sumLines(soldLines.map((line) => line.returned)).total;
  if (lines.length === 0) throw conflict('documents:returnExceedsSale');
  if (sumLines(lines).total > creditable) throw conflict('documents:returnNeedsDeductions');
  checkLineItems(lines, await itemsOn(ctx, lines));
  return lines;
}

export function checkReturnDate(invoice, issueDate) {
  if (issueDate < invoice.issueDate) throw invalid({ issueDate: 'beforeInvoiceDate' });
}

export function repriceReturn(ctx, draft, lines) {
  const wanted = lines.map(({ sourceLineId, qty }) => ({ lineId: sourceLineId, qty }));
  return priceReturn(ctx, draft.sourceDocId, wanted);
}
