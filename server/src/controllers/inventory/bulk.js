import { newId } from '#server/db/scope.js';
import { removeUnused } from '../workspace/index.js';
import { itemSearchColumnsOf } from './items.js';
import { recordMovements } from './stock.js';

// For an import, which has checked the values and given each item a free SKU. It is born with its opening `stock`.
export async function createItems(ctx, list, { warehouseId, reason }) {
  const rows = list.map((it) => ({ id: newId(), createdAt: ctx.now, ...it, ...itemSearchColumnsOf(it) }));
  await ctx.db.insertTogether('items', rows);
  const stocked = rows.filter(({ stock }) => stock);
  const stockAs = (name) => stocked.map(({ id, stock }) => ({ itemId: id, warehouseId, [name]: stock }));
  await recordMovements(ctx, stockAs('qty'), { cause: 'adjustment', reason });
  await ctx.db.insertMany('stockLevels', stockAs('quantity'));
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
