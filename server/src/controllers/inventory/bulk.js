import { newId } from '#server/db/scope.js';
import { removeUnused } from '../workspace/index.js';
import { itemSearchColumnsOf } from './items.js';
import { moveStock } from './stock.js';

// For an import, which has checked the values and given each item a free SKU. `stock` is its opening stock.
export async function createItems(ctx, list, { warehouseId, reason }) {
  const rows = list.map((it) => ({ id: newId(), createdAt: ctx.now, ...it, stock: 0, ...itemSearchColumnsOf(it) }));
  await ctx.db.insertTogether('items', rows);
  const opening = rows.map(({ id }, at) => ({ itemId: id, warehouseId, qty: list[at].stock })).filter(({ qty }) => qty);
  await moveStock(ctx, opening, { cause: 'adjustment', reason });
  return rows;
}

// Opening stock goes with its item. The caller rolls back if any item is in use.
export const removeUnusedItems = (ctx, ids) =>
  removeUnused(ctx, 'items', ids, async (items) => {
    const query = ctx.db.selectFrom('stockMovements').select(['itemId', 'createdAt']).where('itemId', 'in', ids);
    const unmoved = new Map(items.map(({ id, createdAt }) => [id, createdAt]));
    const isOpening = ({ itemId, createdAt }) => unmoved.get(itemId) === createdAt && unmoved.delete(itemId);
    const moved = (await query.execute()).filter((movement) => !isOpening(movement));
    if (moved.length) return moved.map(({ itemId }) => itemId);
    for (const table of ['stockMovements', 'stockLevels'])
      await ctx.db.deleteFrom(table).where('itemId', 'in', ids).execute();
    return [];
  });

export const removeUnusedWarehouses = (ctx, ids) => removeUnused(ctx, 'warehouses', ids);
