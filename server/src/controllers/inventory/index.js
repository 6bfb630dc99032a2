export {
  ITEM_TABLE,
  createItem,
  deleteItem,
  listItems,
  listItemsWithTaxNames,
  searchItems,
  showItem,
  updateItem,
  IS_LOW_STOCK,
  skuFromName,
} from './items.js';
export { adjustStock, moveStock, reverseStock, stockIn } from './stock.js';
export { MOVEMENT_TABLE, LEVEL_TABLE, listMovements, listStockLevels } from './stockLists.js';
export { TRANSFER_TABLE, listTransfers, showTransfer, transferStock } from './transfers.js';
export {
  WAREHOUSE_TABLE,
  createWarehouse,
  defaultWarehouseId,
  deleteWarehouse,
  listWarehouses,
  showWarehouse,
  updateWarehouse,
} from './warehouses.js';
export { createItems, removeUnusedItems, removeUnusedWarehouses } from './bulk.js';
