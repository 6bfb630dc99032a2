import { fields } from '#server/pipeline/shapes.js';

export const ITEM = {
  ...fields('string', 'id sku name kind unit'),
  ...fields('integer', 'version price cost reorderLevel stock'),
  taxRate: 'number',
  archived: 'boolean',
};

export const WAREHOUSE = { ...fields('string', 'id name location'), version: 'integer', archived: 'boolean' };

export const STOCK_LEVEL = { ...fields('string', 'itemId warehouseId'), quantity: 'integer' };

export const MOVEMENT = {
  ...fields('string', 'id itemId warehouseId cause causeId reason'),
  qty: 'integer',
  createdAt: 'instant',
};
