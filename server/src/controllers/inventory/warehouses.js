import { fold } from '#domain/text.js';
import { exists, matching } from '#server/db/queries.js';
import { alphabetical, ascending, tablePage } from '#server/db/sorting.js';
import { conflict } from '#server/errors.js';
import { demandFreeName, isNameInUse, removeOrArchive } from '../workspace/index.js';

export const WAREHOUSE_TABLE = {
  indexed: { name: ascending('sortName', 'id') },
  sorted: { location: alphabetical('location') },
};

export function listWarehouses(ctx, { q, archived = false, ...input }) {
  const query = ctx.db.selectFrom('warehouses').selectAll().where('archived', '=', archived);
  return tablePage(ctx, matching(query, q, 'sortName'), input, WAREHOUSE_TABLE);
}

export const showWarehouse = (ctx, { id }) => ctx.db.find('warehouses', id);

export async function createWarehouse(ctx, input) {
  await demandFreeName(ctx, 'warehouses', input);
  const warehouse = await ctx.db.create('warehouses', { ...input, sortName: fold(input.name) });
  ctx.audit('create', 'warehouse', warehouse);
  return warehouse;
}

// Stock in an archived warehouse would count in every total, and be out of reach.
async function demandEmpty(ctx, id) {
  const stocked = ctx.db.selectFrom('stockLevels').where('warehouseId', '=', id).where('quantity', '<>', 0);
  if (await exists(stocked)) throw conflict('inventory:warehouseHoldsStock');
}

// For the same reason, one comes back when a voided document returns stock to it. Its name may have been taken since.
export async function reopenWarehouse(ctx, id) {
  const before = await ctx.db.find('warehouses', id);
  if (!before.archived) return;
  let name = before.name;
  for (let count = 2; await isNameInUse(ctx, 'warehouses', name); count += 1) name = `${before.name} (${count})`;
  await updateWarehouse(ctx, { id, name, archived: false });
}

export async function updateWarehouse(ctx, changes) {
  const before = await ctx.db.find('warehouses', changes.id);
  if (changes.archived) await demandEmpty(ctx, before.id);
  await demandFreeName(ctx, 'warehouses', changes, before);
  const warehouse = await ctx.db.update('warehouses', before, {
    ...changes,
    sortName: fold(changes.name ?? before.name),
  });
  ctx.audit('edit', 'warehouse', warehouse, { before, module: 'inventory' });
  return warehouse;
}

export async function deleteWarehouse(ctx, { id }) {
  await demandEmpty(ctx, id);
  await removeOrArchive(ctx, 'warehouses', 'warehouse', id);
}

// With none, no stock is kept. With several, the user has to choose.
export async function defaultWarehouseId(ctx) {
  const found = await ctx.db.selectFrom('warehouses').select('id').where('archived', '=', false).limit(2).execute();
  if (found.length > 1) throw conflict('inventory:warehouseRequired', {}, 'warehouseId');
  return found[0]?.id ?? null;
}
