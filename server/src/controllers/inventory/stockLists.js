import { areaOf } from '#domain/documents.js';
import { filtered, matching, page, pointingAtMatches } from '#server/db/queries.js';

// By item name. Starting from the items lets their index give that order.
export function listStockLevels(ctx, { q, itemId, warehouseId, ...input }) {
  const query = ctx.db
    .selectFrom('items')
    .crossJoin('stockLevels')
    .innerJoin('warehouses', 'warehouses.id', 'stockLevels.warehouseId')
    .whereRef('stockLevels.workspaceId', '=', 'items.workspaceId')
    .whereRef('stockLevels.itemId', '=', 'items.id')
    .selectAll('stockLevels')
    .select(['items.id', 'items.sortName', 'items.name as itemName', 'sku', 'unit', 'warehouses.name as warehouseName'])
    .where('counted', '=', true)
    .where((it) => it.or([it('quantity', '<>', 0), it('warehouses.archived', '=', false)]));
  const found = matching(filtered(query, { 'items.id': itemId, warehouseId }), q);
  return page(found, input, ['items.sortName', 'items.id', 'warehouseId']);
}

export async function listMovements(ctx, { q, itemId, warehouseId, cause, ...input }) {
  const query = ctx.db
    .selectFrom('stockMovements')
    .leftJoin('items', 'items.id', 'stockMovements.itemId')
    .leftJoin('warehouses', 'warehouses.id', 'stockMovements.warehouseId')
    .leftJoin('documents', 'documents.id', 'stockMovements.causeId')
    .selectAll('stockMovements')
    .select(['items.name as itemName', 'warehouses.name as warehouseName', 'documents.type', 'documents.number']);
  const narrowed = filtered(query, { itemId, 'stockMovements.warehouseId': warehouseId, cause });
  const found = await page(
    pointingAtMatches(ctx.db, narrowed, 'itemId', 'items', q),
    input,
    ['stockMovements.id'],
    'desc',
  );
  // A document is named only to those who may open it.
  for (const movement of found.items) {
    movement.documentNumber = movement.type && ctx.can(areaOf(movement)) ? movement.number : null;
  }
  return found;
}
