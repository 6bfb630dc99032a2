import { fields } from '#server/pipeline/shapes.js';

export const ITEM = {
  ...fields('string', 'id sku name kind unit'),
  ...fields('integer', 'version price cost reorderLevel stock'),
  taxRate: 'number',
  taxIds: ['string'],
  pricesIncludeTax: 'boolean',
  counted: 'boolean',
  archived: 'boolean',
};

export const WAREHOUSE = { ...fields('string', 'id name location'), version: 'integer', archived: 'boolean' };

export const STOCK_LEVEL = {
  ...fields('string', 'itemId itemName sku unit warehouseId warehouseName'),
  quantity: 'integer',
};

export const MOVEMENT = {
  ...fields('string', 'id itemId itemName warehouseId warehouseName cause causeId documentNumber reason'),
  qty: 'integer',
  createdAt: 'instant',
};

export const TRANSFER = {
  ...fields('string', 'id itemId itemName fromId fromName toId toName status byUserId'),
  qty: 'integer',
  at: 'instant',
};
