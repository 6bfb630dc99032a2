import { flag, integer, optionalDecimal, optionalText, reference, requiredText, text, user } from '../tables.js';

export async function up({ table, index }) {
  await table('items', {
    version: integer(1),
    sku: requiredText(),
    name: requiredText(),
    sortName: requiredText(),
    kind: requiredText(),
    price: integer(),
    cost: integer(),
    unit: text(),
    taxRate: optionalDecimal(),
    reorderLevel: integer(),
    stock: integer(),
    archived: flag(),
    skuKey: requiredText(),
    searchText: text(),
  });
  await index('items', ['workspaceId', 'skuKey'], { unique: true });
  await index('items', ['workspaceId', 'sortName', 'id', 'searchText'], { name: 'all_by_name' });
  await index('items', ['workspaceId', 'archived', 'sortName', 'id', 'searchText'], { name: 'by_name' });
  await index('items', ['workspaceId', 'archived', 'kind', 'sortName', 'id']);
  await index('items', ['workspaceId', 'archived', 'kind', 'sortName', 'id'], {
    name: 'low_stock',
    where: `kind = 'product' and "reorderLevel" > 0 and stock <= "reorderLevel"`,
  });

  await table('warehouses', {
    version: integer(1),
    name: requiredText(),
    sortName: requiredText(),
    location: text(),
    archived: flag(),
  });
  await index('warehouses', ['workspaceId', 'archived', 'sortName', 'id']);

  await table('stockMovements', {
    itemId: reference('items'),
    warehouseId: reference('warehouses'),
    qty: integer(),
    // "document", "void", "adjustment" or "transfer", with the id of the document or transfer.
    cause: requiredText(),
    causeId: optionalText(),
    reason: text(),
    byUserId: user(),
  });
  await index('stockMovements', ['itemId', 'workspaceId', 'id']);
  await index('stockMovements', ['warehouseId', 'workspaceId', 'id']);
  await index('stockMovements', ['workspaceId', 'id']);
  await index('stockMovements', ['workspaceId', 'cause', 'id']);
  await index('stockMovements', ['causeId']);

  await table(
    'stockLevels',
    { itemId: reference('items'), warehouseId: reference('warehouses'), quantity: integer() },
    { key: ['workspaceId', 'itemId', 'warehouseId'] },
  );
  await index('stockLevels', ['warehouseId', 'workspaceId', 'itemId']);
}
