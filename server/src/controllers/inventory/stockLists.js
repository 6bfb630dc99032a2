import { areaOf } from '#domain/documents.js';
import { exists, filtered, matching, pointingAtMatches, total } from '#server/db/queries.js';
import { ascending, descending, orBlank, tablePage } from '#server/db/sorting.js';

const FEW_LEVELS = 1000;

export const LEVEL_TABLE = {
  ids: ['items.id', 'warehouseId'],
  indexed: { itemName: ascending('items.sortName', 'items.id', 'warehouseId') },
  sorted: { sku: 'skuKey', quantity: 'quantity' },
  sums: { quantity: total('quantity') },
};

async function holdsLittle(ctx, warehouseId) {
  const levels = ctx.db.selectFrom('stockLevels').where('warehouseId', '=', warehouseId);
  return !(await exists(levels.offset(FEW_LEVELS)));
}

// By item name. Starting from the items lets their index give that order, but passes them all for a short list.
export async function listStockLevels(ctx, { q, itemId, warehouseId, ...input }) {
  const isShort = warehouseId && (await holdsLittle(ctx, warehouseId));
  const [first, second] = isShort ? ['stockLevels', 'items'] : ['items', 'stockLevels'];
  const query = ctx.db
    .selectFrom(first)
    .crossJoin(second)
    .innerJoin('warehouses', 'warehouses.id', 'stockLevels.warehouseId')
    .whereRef('stockLevels.workspaceId', '=', 'items.workspaceId')
    .whereRef('stockLevels.itemId', '=', 'items.id')
    .selectAll('stockLevels')
    .select(['items.id', 'items.sortName', 'items.name as itemName', 'sku', 'unit', 'warehouses.name as warehouseName'])
    .where('counted', '=', true)
    .where((it) => it.or([it('quantity', '<>', 0), it('warehouses.archived', '=', false)]));
  const found = matching(filtered(query, { 'items.id': itemId, warehouseId }), q);
  return tablePage(ctx, found, input, LEVEL_TABLE);
}

export const MOVEMENT_TABLE = {
  ids: ['stockMovements.id'],
  indexed: { createdAt: descending('stockMovements.id') },
  sorted: { itemName: orBlank('items.sortName'), warehouseName: orBlank('warehouses.sortName'), qty: 'qty' },
  sums: { qty: total('qty') },
};

export async function listMovements(ctx, { q, itemId, warehouseId, cause, ...input }) {
  const query = ctx.db
    .selectFrom('stockMovements')
    .leftJoin('items', 'items.id', 'stockMovements.itemId')
    .leftJoin('warehouses', 'warehouses.id', 'stockMovements.warehouseId')
    .leftJoin('documents', 'documents.id', 'stockMovements.causeId')
    .selectAll('stockMovements')
    .select(['items.name as itemName', 'warehouses.name as warehouseName', 'documents.type', 'documents.number']);
  const narrowed = filtered(query, { itemId, 'stockMovements.warehouseId': warehouseId, cause });
  const found = await tablePage(ctx, pointingAtMatches(ctx.db, narrowed, 'itemId', 'items', q), input, MOVEMENT_TABLE);
  // A document is named only to those who may open it.
  for (const movement of found.items) {
    movement.documentNumber = movement.type && ctx.can(areaOf(movement)) ? movement.number : null;
  }
  return found;
}
