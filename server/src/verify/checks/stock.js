import { total } from '#server/db/queries.js';

const movements = (db, name) => db.selectFrom('stockMovements').select(total('qty').as(name));

export default [
  {
    table: 'stockLevels',
    key: ['itemId', 'warehouseId'],
    columns: ['quantity'],
    expected: (db) =>
      movements(db, 'quantity').select(['itemId', 'warehouseId']).groupBy(['itemId', 'warehouseId']).execute(),
  },
  {
    table: 'items',
    key: ['id'],
    columns: ['stock'],
    expected: (db) => movements(db, 'stock').select('itemId as id').groupBy('itemId').execute(),
  },
];
