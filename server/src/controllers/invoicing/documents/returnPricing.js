import { ISSUED_STATUSES } from '#domain/documents.js';
import { isDeduction, isHeading, leftToReturn, priceReturn, sumLines, withReturned } from '#domain/pricing/index.js';
import { conflict, invalid, notFound } from '#server/errors.js';
import { linesOf } from '../../books/index.js';
import { checkLineItems } from './lines.js';
import { itemsAsBilled } from './stock.js';

// The invoice's lines, each with what issued returns have taken back and what is left.
export async function returnableLines(ctx, invoiceId) {
  const returnLines = await ctx.db
    .selectFrom('documents')
    .innerJoin('documentLines', 'documentLines.documentId', 'documents.id')
    .select(['sourceLineId', 'kind', 'qty', 'discountShare', 'amount', 'tax', 'taxes'])
    .where('sourceDocId', '=', invoiceId)
    .where('status', 'in', ISSUED_STATUSES)
    .execute();
  const sold = (await linesOf(ctx, invoiceId)).filter((line) => !isHeading(line));
  const taken = new Map(sold.map(({ id }) => [id, []]));
  for (const line of returnLines) taken.get(line.sourceLineId)?.push(line);
  return sold.map((line) => withReturned(line, taken.get(line.id)));
}

function checkWanted(soldLines, wanted) {
  const unused = new Map(soldLines.map((line) => [line.id, line]));
  return wanted.map(({ lineId, ...ways }, index) => {
    const sold = unused.get(lineId);
    if (!unused.delete(lineId)) throw notFound(`lines[${index}].lineId`);
    const given = Object.entries(ways).filter(([, value]) => value);
    if (given.length !== 1) throw invalid({ [`lines[${index}].qty`]: 'documents:qtyOrAmount' });
    const [[name, asked]] = given;
    const field = `lines[${index}].${name}`;
    if (asked * (name === 'qty' ? sold.qty : sold.amount) < 0) throw invalid({ [field]: 'positive' });
    if (Math.abs(asked) > Math.abs(leftToReturn(sold)[name])) throw conflict('documents:returnExceedsSale', {}, field);
    return { sold, [name]: asked };
  });
}

// The lines of a return, at the invoice's own prices. Without `wanted`, all that is left.
export async function returnLinesFor(ctx, invoice, wanted) {
  const soldLines = await returnableLines(ctx, invoice.id);
  const allLeft = soldLines
    .filter((line) => line.qtyLeft !== 0)
    .map((line) => ({ lineId: line.id, qty: line.qtyLeft }));
  const { lines, total } = priceReturn(checkWanted(soldLines, wanted ?? allLeft), invoice);
  // Returning goods but not the invoice's negative lines could credit more than was billed. Lines that deduct a
  // deposit are no such discount, as the deposit billed them: settleDeal limits the deal as a whole.
  const billed = sumLines(soldLines.filter((line) => !isDeduction(line))).total;
  const creditable = billed - sumLines(soldLines.map((line) => line.returned)).total;
  if (lines.length === 0) throw conflict('documents:returnExceedsSale');
  if (total > creditable) throw conflict('documents:returnNeedsDeductions');
  checkLineItems(lines, await itemsAsBilled(ctx, invoice));
  return lines;
}

export function checkReturnDate(invoice, issueDate) {
  if (issueDate < invoice.issueDate) throw invalid({ issueDate: 'beforeInvoiceDate' });
}

// Only a saved line has a `lineTotal`. Where prices include tax that is what was agreed, so it must not move by a cent.
function wantedBy({ kind, sourceLineId: lineId, qty, amount, amountWithTax, lineTotal }, { pricesIncludeTax }) {
  if (kind !== 'credit') return { lineId, qty };
  return pricesIncludeTax && lineTotal ? { lineId, amountWithTax: lineTotal } : { lineId, amount, amountWithTax };
}

// A return has one line at most for each that was sold, which is how its lines keep their ids.
export async function repriceReturn(ctx, draft, lines, savedLines = lines) {
  const wanted = lines.map((line) => wantedBy(line, draft));
  const ids = new Map(savedLines.map(({ sourceLineId, id }) => [sourceLineId, id]));
  const priced = await returnLinesFor(ctx, await ctx.db.find('documents', draft.sourceDocId), wanted);
  return priced.map((line) => ({ ...line, id: ids.get(line.sourceLineId) }));
}
