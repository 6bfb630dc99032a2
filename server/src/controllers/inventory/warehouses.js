import { fold } from '#domain/text.js';
import { matching, page } from '#server/db/queries.js';
import { conflict } from '#server/pipeline/errors.js';
import { removeOrArchive } from '../workspace/index.js';

export function listWarehouses(ctx, { q, archived = false, ...input }) {
  const query = ctx.db.selectFrom('warehouses').selectAll().where('archived', '=', archived);
  return page(matching(query, q, 'sortName'), input, ['sortName', 'id']);
}

export const showWarehouse = (ctx, { id }) => ctx.db.find('warehouses', id);

export async function createWarehouse(ctx, input) {
  const warehouse = await ctx.db.create('warehouses', { ...input, sortName: fold(input.name) });
  ctx.audit('create', 'warehouse', warehouse);
  return warehouse;
}

export async function updateWarehouse(ctx, changes) {
  const before = await ctx.db.find('warehouses', changes.id);
  const warehouse = await ctx.db.update('warehouses', before, {
    ...changes,
    sortName: fold(changes.name ?? before.name),
  });
  ctx.audit('edit', 'warehouse', warehouse, { before });
  return warehouse;
}

export const deleteWarehouse = (ctx, { id }) => removeOrArchive(ctx, 'warehouses', 'warehouse', id);

// With none, no stock is kept. With several, the user has to choose.
export async function defaultWarehouseId(ctx) {
  const found = await ctx.db.selectFrom('warehouses').select('id').where('archived', '=', false).limit(2).execute();
  if (found.length > 1) throw conflict('inventory:warehouseRequired', {}, 'warehouseId');
  return found[0]?.id ?? null;
}
