const item = (it) => ({ id: it.item.id });
const warehouse = (it) => ({ id: it.warehouse.id });
const place = (it) => ({ itemId: it.item.id, warehouseId: it.warehouse.id });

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
  'POST /warehouses': ['inventory:create', () => ({ name: 'Van', location: 'Yard' })],
  'GET /warehouses/:id': ['inventory:view', warehouse],
  'PATCH /warehouses/:id': ['inventory:edit', warehouse],
  'DELETE /warehouses/:id': ['inventory:delete', warehouse],
  'GET /stock-levels': ['inventory:view', place],
  'POST /stock-adjustments': ['inventory:edit', (it) => ({ ...place(it), qty: 1, reason: 'Count' })],
};
