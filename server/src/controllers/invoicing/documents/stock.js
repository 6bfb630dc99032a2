import { DOCUMENT_TYPES, isInvoice } from '#domain/documents.js';
import { keepsStock, keptStockAt } from '#domain/stock.js';
import { defaultWarehouseId, moveStock, stockIn } from '../../inventory/index.js';
import { linesOf } from '../../books/index.js';
import { checkLineItems, itemsOn } from './lines.js';

// The invoice that this document corrects or returns, if any.
async function amendedBy(ctx, { sourceDocId }) {
  const source = sourceDocId && (await ctx.db.find('documents', sourceDocId));
  return source && isInvoice(source) ? source : null;
}

// A corrected invoice bills goods that moved when the first one was issued.
async function goodsMovedAt(ctx, invoice) {
  const earlier = await amendedBy(ctx, invoice);
  return earlier ? goodsMovedAt(ctx, earlier) : (invoice.sentAt ?? invoice.createdAt);
}

// An issued invoice's items. A product that has been counted only since then is not counted here.
export async function itemsAsBilled(ctx, invoice) {
  const [items, movedAt] = [await itemsOn(ctx, await linesOf(ctx, invoice.id)), await goodsMovedAt(ctx, invoice)];
  for (const item of items.values()) item.counted = keptStockAt(item, movedAt);
  return items;
}

async function productChanges(ctx, document, lines) {
  if (document.restock === false) return [];
  const amended = await amendedBy(ctx, document);
  const items = new Map([...(await itemsOn(ctx, lines)), ...(amended ? await itemsAsBilled(ctx, amended) : [])]);
  checkLineItems(lines, items);
  const changes = new Map();
  for (const { itemId, qty } of lines.filter((line) => line.itemId && keepsStock(items.get(line.itemId)))) {
    changes.set(itemId, (changes.get(itemId) ?? 0) + qty * DOCUMENT_TYPES[document.type].stock);
  }
  return [...changes]
    .filter(([, qty]) => qty !== 0)
    .map(([itemId, qty]) => ({ itemId, qty, name: items.get(itemId).name }));
}

// Whether this corrects or returns an invoice from before stock was kept here. The opening count has that sale in it.
export async function amendsUncountedInvoice(ctx, document) {
  const source = await amendedBy(ctx, document);
  if (!source || source.warehouseId) return false;
  return source.imported || [...(await itemsAsBilled(ctx, source)).values()].some(keepsStock);
}

// A warehouse that was archived after it was chosen counts as not chosen.
async function placeChanges(ctx, document, changes) {
  const { warehouseId } = document;
  if (changes.length === 0) return warehouseId;
  if (await amendsUncountedInvoice(ctx, document)) return null;
  const isOpen = warehouseId && !(await ctx.db.find('warehouses', warehouseId)).archived;
  return isOpen ? warehouseId : defaultWarehouseId(ctx);
}

export const warehouseFor = async (ctx, document, lines) =>
  placeChanges(ctx, document, await productChanges(ctx, document, lines));

// What issuing the document would do to stock. It warns of any product that would go below zero.
export async function planStock(ctx, document, lines) {
  const changes = await productChanges(ctx, document, lines);
  const warehouseId = await placeChanges(ctx, document, changes);
  if (!warehouseId || changes.length === 0) return { warehouseId, movements: [] };

  const inStock = await stockIn(
    ctx,
    warehouseId,
    changes.map(({ itemId }) => itemId),
  );
  const short = changes.filter(({ itemId, qty }) => qty < 0 && inStock(itemId) + qty < 0);
  if (short.length) ctx.warn('documents:stockShortage', { names: short.map(({ name }) => name).join(', ') });
  return { warehouseId, movements: changes.map((change) => ({ ...change, warehouseId })) };
}

export async function moveDocumentStock(ctx, document, lines) {
  const { warehouseId, movements } = await planStock(ctx, document, lines);
  await moveStock(ctx, movements, { cause: 'document', causeId: document.id });
  return warehouseId;
}
