export {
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
export { listMovements, listStockLevels } from './stockLists.js';
export { listTransfers, showTransfer, transferStock } from './transfers.js';
export {
  createWarehouse,
  defaultWarehouseId,
  deleteWarehouse,
  listWarehouses,
  showWarehouse,
  updateWarehouse,
} from './warehouses.js';
export { createItems, removeUnusedItems, removeUnusedWarehouses } from './bulk.js';
