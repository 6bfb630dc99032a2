import { keptStockAt } from '#domain/stock.js';
import { newId } from '#server/db/scope.js';
import { conflict } from '#server/errors.js';
import { findActive } from '../workspace/index.js';
import { reopenItems } from './items.js';
import { reopenWarehouse } from './warehouses.js';

export async function recordMovements(ctx, movements, { cause, causeId = null, reason = '' }) {
  const details = { createdAt: ctx.now, cause, causeId, reason, byUserId: ctx.user?.id ?? null };
  const rows = movements.map(({ itemId, warehouseId, qty }) => ({ id: newId(), itemId, warehouseId, qty, ...details }));
  await ctx.db.insertMany('stockMovements', rows);
  return rows;
}

// The one place where stock changes: movement rows, and the level and the item's total that they add up to.
export async function moveStock(ctx, movements, details) {
  const rows = await recordMovements(ctx, movements, details);
  for (const { itemId, warehouseId, qty } of rows) {
    await ctx.db.accumulate('stockLevels', { itemId, warehouseId }, { quantity: qty });
    await ctx.db.increment('items', itemId, { stock: qty });
  }
  const itemIds = rows.map(({ itemId }) => itemId);
  if (itemIds.length) await reopenItems(ctx, itemIds);
  return rows;
}

export async function reverseStock(ctx, { cause, causeId }) {
  const moved = await ctx.db
    .selectFrom('stockMovements')
    .innerJoin('items', 'items.id', 'stockMovements.itemId')
    .select(['itemId', 'warehouseId', 'qty', 'stockMovements.createdAt', 'kind', 'counted', 'countedSince'])
    .where('causeId', '=', causeId)
    .execute();
  const back = moved
    .filter((it) => keptStockAt(it, it.createdAt))
    .map((movement) => ({ ...movement, qty: -movement.qty }));
  await moveStock(ctx, back, { cause, causeId });
  for (const id of new Set(back.map(({ warehouseId }) => warehouseId))) await reopenWarehouse(ctx, id);
}

export async function stockIn(ctx, warehouseId, itemIds) {
  const levels = await ctx.db
    .selectFrom('stockLevels')
    .select(['itemId', 'quantity'])
    .where('warehouseId', '=', warehouseId)
    .where('itemId', 'in', itemIds)
    .execute();
  const quantities = new Map(levels.map(({ itemId, quantity }) => [itemId, quantity]));
  return (itemId) => quantities.get(itemId) ?? 0;
}

export async function findProduct(ctx, itemId) {
  const item = await findActive(ctx, 'items', itemId, 'itemId');
  if (item.kind !== 'product') throw conflict('inventory:serviceHasNoStock', {}, 'itemId');
  if (!item.counted) throw conflict('inventory:notCounted', {}, 'itemId');
  return item;
}

export async function adjustStock(ctx, { itemId, warehouseId, qty, reason }) {
  const item = await findProduct(ctx, itemId);
  await findActive(ctx, 'warehouses', warehouseId, 'warehouseId');
  const [movement] = await moveStock(ctx, [{ itemId, warehouseId, qty }], { cause: 'adjustment', reason });
  ctx.audit('create', 'stockAdjustment', movement, {
    label: item.name,
    changes: { stock: [item.stock, item.stock + qty] },
  });
  return movement;
}
