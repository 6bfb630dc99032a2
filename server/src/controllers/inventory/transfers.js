import { filtered, pointingAtMatches, total } from '#server/db/queries.js';
import { descending, orBlank, tablePage } from '#server/db/sorting.js';
import { conflict, notFound } from '#server/errors.js';
import { findActive } from '../workspace/index.js';
import { findProduct, moveStock, stockIn } from './stock.js';

export async function transferStock(ctx, { itemId, fromId, toId, qty }) {
  const item = await findProduct(ctx, itemId);
  const from = await findActive(ctx, 'warehouses', fromId, 'fromId');
  const to = await findActive(ctx, 'warehouses', toId, 'toId');
  const available = (await stockIn(ctx, fromId, [itemId]))(itemId);
  if (qty > available) throw conflict('inventory:notEnoughStock', { warehouse: from.name, available }, 'qty');

  const transfer = await ctx.db.create('stockTransfers', {
    itemId,
    fromId,
    toId,
    qty,
    byUserId: ctx.user.id,
    at: ctx.now,
  });
  const movements = [
    { itemId, warehouseId: fromId, qty: -qty },
    { itemId, warehouseId: toId, qty },
  ];
  await moveStock(ctx, movements, { cause: 'transfer', causeId: transfer.id });
  ctx.audit('create', 'stockTransfer', transfer, {
    label: item.name,
    changes: { warehouse: [from.name, to.name], qty: [null, qty] },
  });
  return { ...transfer, itemName: item.name, fromName: from.name, toName: to.name };
}

const withNames = (ctx) =>
  ctx.db
    .selectFrom('stockTransfers')
    .leftJoin('items', 'items.id', 'stockTransfers.itemId')
    .leftJoin('warehouses as source', 'source.id', 'stockTransfers.fromId')
    .leftJoin('warehouses as target', 'target.id', 'stockTransfers.toId')
    .selectAll('stockTransfers')
    .select(['items.name as itemName', 'source.name as fromName', 'target.name as toName']);

export async function showTransfer(ctx, { id }) {
  const transfer = await withNames(ctx).where('stockTransfers.id', '=', id).executeTakeFirst();
  if (!transfer) throw notFound();
  return transfer;
}

export const TRANSFER_TABLE = {
  ids: ['stockTransfers.id'],
  indexed: { at: descending('stockTransfers.id') },
  sorted: {
    itemName: orBlank('items.sortName'),
    fromName: orBlank('source.sortName'),
    toName: orBlank('target.sortName'),
    qty: 'qty',
  },
  sums: { qty: total('qty') },
};

export function listTransfers(ctx, { q, itemId, ...input }) {
  const found = pointingAtMatches(ctx.db, filtered(withNames(ctx), { itemId }), 'itemId', 'items', q);
  return tablePage(ctx, found, input, TRANSFER_TABLE);
}
