import { LIMITS } from '../limits.js';
import { taxIds } from '../pricing/line.js';
import { amount, choice, flag, id, integer, object, percent, rule, text } from './fields.js';

export const ITEM_KINDS = ['product', 'service'];

export const MOVEMENT_CAUSES = ['document', 'void', 'adjustment', 'transfer'];

export const itemSchema = object({
  sku: text(64),
  name: text().required(),
  kind: choice(ITEM_KINDS).required(),
  price: amount().required(),
  cost: amount(),
  unit: text(20),
  taxRate: percent().nullable(),
  taxIds: taxIds(),
  pricesIncludeTax: flag(),
  counted: flag(),
  reorderLevel: integer(0, LIMITS.quantity),
  archived: flag(),
});

export const warehouseSchema = object({ name: text().required(), location: text(500), archived: flag() });

export const adjustmentSchema = object({
  itemId: id().required(),
  warehouseId: id().required(),
  qty: rule(integer(-LIMITS.quantity, LIMITS.quantity), 'notZero', (qty) => qty !== 0).required(),
  reason: text(500).required(),
});

export const transferSchema = object({
  itemId: id().required(),
  fromId: id().required(),
  toId: rule(id(), 'sameWarehouse', (toId, { parent }) => toId !== parent.fromId).required(),
  qty: integer(1, LIMITS.quantity).required(),
});
