import { DOCUMENT_TYPES, sideOf, supplyOf } from '#domain/documents.js';
import { sumLines } from '#domain/pricing/index.js';
import { keepsStock } from '#domain/stock.js';
import { conflict } from '#server/errors.js';
import { postEntry, postingDate } from '../../books/index.js';
import { insertDraft } from './drafts.js';
import { findIssuedInvoice } from './find.js';
import { recordEvent } from './history.js';
import { checkReturnDate, returnableLines, returnLinesFor } from './returnPricing.js';
import { itemsAsBilled } from './stock.js';

export async function listReturnableLines(ctx, { id }) {
  const invoice = await findIssuedInvoice(ctx, id);
  const [lines, items] = [await returnableLines(ctx, id), await itemsAsBilled(ctx, invoice)];
  const movesStock = ({ itemId }) => Boolean(invoice.warehouseId && itemId) && keepsStock(items.get(itemId));
  return { items: lines.map((line) => ({ ...line, movesStock: movesStock(line) })), nextCursor: null };
}

// The excess would become credit, for money that the party never paid.
function refuseIfWrittenOff(invoice, returnTotal) {
  if (returnTotal > invoice.balance && invoice.writtenOff > 0) {
    throw conflict('documents:undoWriteOffFirst', { number: invoice.number });
  }
}

export async function createReturn(ctx, { id, lines: wanted, issueDate, notes, restock }) {
  const invoice = await findIssuedInvoice(ctx, id);
  const lines = await returnLinesFor(ctx, invoice, wanted);
  refuseIfWrittenOff(invoice, sumLines(lines).total);
  const date = issueDate ?? (invoice.issueDate > ctx.today ? invoice.issueDate : ctx.today);
  checkReturnDate(invoice, date);
  const fields = {
    type: DOCUMENT_TYPES[invoice.type].returnType,
    sourceDocId: id,
    currency: invoice.currency,
    exchangeRate: invoice.exchangeRate,
    imported: invoice.imported,
    warehouseId: invoice.warehouseId,
    orderReference: invoice.orderReference,
    ...supplyOf(invoice),
    issueDate: date,
    dueDate: date,
    notes,
    restock,
    pricesIncludeTax: invoice.pricesIncludeTax,
    taxRounding: invoice.taxRounding,
  };
  return insertDraft(ctx, await ctx.db.find('clients', invoice.partyId), fields, lines);
}

// A return lowers its invoice's balance. What is beyond that, or all of one with no invoice, becomes the party's credit.
export async function creditReturn(ctx, issuedReturn) {
  const { id, total, issueDate, number, partyId, sourceDocId } = issuedReturn;
  const invoice = sourceDocId && (await ctx.db.find('documents', sourceDocId));
  if (invoice) refuseIfWrittenOff(invoice, total);
  const credited = Math.min(total, invoice?.balance ?? 0);
  await postEntry(ctx, {
    kind: 'return',
    document: invoice,
    partyId,
    side: sideOf(issuedReturn),
    currency: issuedReturn.currency,
    worth: issuedReturn.baseTotal,
    returnId: id,
    date: postingDate(ctx, 'creditNote', issueDate, { field: 'issueDate', invoice }),
    credited,
    credit: total - credited,
  });
  if (invoice) await recordEvent(ctx, invoice, 'returned', { amount: total, relatedId: id, note: number });
}
