const item = (it) => ({ id: it.item.id });
const warehouse = (it) => ({ id: it.warehouse.id });
const place = (it) => ({ itemId: it.item.id, warehouseId: it.warehouse.id });

export async function seed(owner, it) {
  const van = await owner.post('/warehouses', { name: 'Van' });
  await owner.post('/stock-adjustments', { ...place(it), qty: 10, reason: 'Count' });
  const move = { itemId: it.item.id, fromId: it.warehouse.id, toId: van.id, qty: 1 };
  return { van, stockTransfer: await owner.post('/stock-transfers', move) };
}

export const routes = {
  'GET /items': ['inventory:view', () => ({ q: 'valve', lowStock: true })],
  'POST /items': [
    'inventory:create',
    () => ({ name: 'Pump', kind: 'product', price: 100, taxRate: 20, reorderLevel: 2 }),
  ],
  'GET /items/:id': ['inventory:view', item],
  'PATCH /items/:id': ['inventory:edit', item],
  'DELETE /items/:id': ['inventory:delete', item],
  'GET /warehouses': ['inventory:view'],
  'POST /warehouses': ['inventory:create', () => ({ name: 'Lorry', location: 'Yard' })],
  'GET /warehouses/:id': ['inventory:view', warehouse],
  'PATCH /warehouses/:id': ['inventory:edit', warehouse],
  'DELETE /warehouses/:id': ['inventory:delete', warehouse],
  'GET /stock-levels': ['inventory:view', place],
  'GET /stock-movements': ['inventory:view', place],
  'GET /stock-transfers': ['inventory:view', (it) => ({ itemId: it.item.id })],
  'GET /stock-transfers/:id': ['inventory:view', (it) => ({ id: it.stockTransfer.id })],
  'POST /stock-transfers': [
    'inventory:create inventory:edit',
    (it) => ({ itemId: it.item.id, fromId: it.warehouse.id, toId: it.van.id, qty: 1 }),
  ],
  'POST /stock-adjustments': ['inventory:edit', (it) => ({ ...place(it), qty: 1, reason: 'Count' })],
};
