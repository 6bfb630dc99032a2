import { byId, changesTo, choice, flag, id, listOf, text } from '#domain/schemas/fields.js';
import {
  adjustmentSchema,
  ITEM_KINDS,
  itemSchema,
  MOVEMENT_CAUSES,
  transferSchema,
  warehouseSchema,
} from '#domain/schemas/inventory.js';
import * as inventory from '#server/controllers/inventory/index.js';
import { either, staff } from '#server/pipeline/access.js';
import { create, get, patch, remove } from '#server/pipeline/declare.js';
import { pageOf } from '#server/pipeline/shapes.js';
import { ITEM, MOVEMENT, STOCK_LEVEL, TRANSFER, WAREHOUSE } from './shapes.js';

const may = (action) => staff('inventory', action);
const itemFilters = listOf({
  sku: text(64),
  kind: choice(ITEM_KINDS),
  counted: flag(),
  lowStock: flag(),
  archived: flag(),
});
const levelFilters = listOf({ itemId: id(), warehouseId: id() });
const movementFilters = levelFilters.shape({ cause: choice(MOVEMENT_CAUSES) });
const transfers = either(['inventory', 'create'], ['inventory', 'edit']);

export default [
  get('/items', may('view'), inventory.listItems, {
    input: itemFilters,
    output: pageOf(ITEM),
    table: inventory.ITEM_TABLE,
    exportsAs: get('/items', may('view'), inventory.listItemsWithTaxNames, {
      input: itemFilters,
      output: pageOf({ ...ITEM, taxNames: 'string' }),
      table: inventory.ITEM_TABLE,
    }),
  }),
  create('/items', may('create'), inventory.createItem, { input: itemSchema, output: ITEM }),
  get('/items/:id', may('view'), inventory.showItem, { input: byId, output: ITEM }),
  patch('/items/:id', may('edit'), inventory.updateItem, { input: changesTo(itemSchema), output: ITEM }),
  remove('/items/:id', may('delete'), inventory.deleteItem, { input: byId }),

  get('/warehouses', may('view'), inventory.listWarehouses, {
    input: listOf({ archived: flag() }),
    output: pageOf(WAREHOUSE),
    table: inventory.WAREHOUSE_TABLE,
  }),
  create('/warehouses', may('create'), inventory.createWarehouse, { input: warehouseSchema, output: WAREHOUSE }),
  get('/warehouses/:id', may('view'), inventory.showWarehouse, { input: byId, output: WAREHOUSE }),
  patch('/warehouses/:id', may('edit'), inventory.updateWarehouse, {
    input: changesTo(warehouseSchema),
    output: WAREHOUSE,
  }),
  remove('/warehouses/:id', may('delete'), inventory.deleteWarehouse, { input: byId }),

  get('/stock-levels', may('view'), inventory.listStockLevels, {
    input: levelFilters,
    output: pageOf(STOCK_LEVEL),
    table: inventory.LEVEL_TABLE,
  }),
  create('/stock-adjustments', may('edit'), inventory.adjustStock, { input: adjustmentSchema, output: MOVEMENT }),
  get('/stock-movements', may('view'), inventory.listMovements, {
    input: movementFilters,
    output: pageOf(MOVEMENT),
    table: inventory.MOVEMENT_TABLE,
  }),
  get('/stock-transfers', may('view'), inventory.listTransfers, {
    input: listOf({ itemId: id() }),
    output: pageOf(TRANSFER),
    table: inventory.TRANSFER_TABLE,
  }),
  get('/stock-transfers/:id', may('view'), inventory.showTransfer, { input: byId, output: TRANSFER }),
  create('/stock-transfers', transfers, inventory.transferStock, { input: transferSchema, output: TRANSFER }),
];
