export { createItem, deleteItem, listItems, searchItems, showItem, updateItem } from './items.js';
export { adjustStock, listStockLevels, moveStock, reverseStock, stockIn } from './stock.js';
export {
  createWarehouse,
  defaultWarehouseId,
  deleteWarehouse,
  listWarehouses,
  showWarehouse,
  updateWarehouse,
} from './warehouses.js';
