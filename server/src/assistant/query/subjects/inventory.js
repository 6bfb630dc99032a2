import { sql } from 'kysely';
import { keepsStock } from '#domain/stock.js';
import { IS_LOW_STOCK } from '#server/controllers/inventory/index.js';
import { listWith } from './lists.js';
import { details, instant, money, quantity, state, statesOf } from './parts.js';

const worth = (amount) => money(sql`cast(${sql.ref(amount)} as numeric) * cost`);

const stockStates = (amount) => {
  const level = (test, options) => state(sql`kind = 'product' and counted and ${sql.ref(amount)} ${test}`, options);
  return {
    inStock: level(sql`> 0`, { family: 'level', measure: 'qty' }),
    outOfStock: level(sql`<= 0`, { family: 'level' }),
    negativeStock: level(sql`< 0`),
    product: state(sql`kind = 'product'`, { family: 'kind' }),
  };
};

const ITEM_ROW = {
  columns: ['items.id', 'items.name', 'sku', 'kind', 'counted', 'price', 'cost', 'stock', 'reorderLevel'],
  present: (ctx, row) => ({
    type: 'item',
    id: row.id,
    label: row.name,
    facts: { amount: row.price, quantity: keepsStock(row) ? row.stock : undefined },
    detail: details(
      row.sku,
      ctx.money(row.price),
      row.cost > 0 && ctx.t('assistant:costs', { cost: ctx.money(row.cost) }),
      keepsStock(row) && ctx.t('assistant:inStock', { count: row.stock }),
      row.reorderLevel > 0 && ctx.t('assistant:reorderAt', { count: row.reorderLevel }),
    ),
  }),
};

const items = {
  areas: ['inventory'],
  from: (ctx) => ctx.db.selectFrom('items'),
  usual: sql`not archived`,
  measures: {
    price: money('price', { unsummed: true }),
    cost: money('cost', { unsummed: true }),
    qty: quantity('stock', { state: 'product' }),
    // As in the report, an archived product counts while any of it is in stock.
    value: { ...worth('stock'), state: 'held' },
    reorderLevel: quantity('reorderLevel', { unsummed: true }),
  },
  unmeasured: true,
  dates: { added: instant('createdAt') },
  states: {
    ...stockStates('stock'),
    ...statesOf('kind', ['service']),
    lowStock: state(IS_LOW_STOCK),
    held: state(sql`stock <> 0`, { alone: true }),
    archived: state(sql`archived`, { alone: true }),
  },
  means: { active: '', '!inStock': 'outOfStock' },
  refs: { item: 'id' },
  lists: 'item',
  order: { column: 'sortName', direction: 'asc' },
  row: ITEM_ROW,
  seeAll: listWith('/items', { all: {}, lowStock: { lowStock: true } }),
};

const stockLevels = {
  areas: ['inventory'],
  from: (ctx) =>
    ctx.db
      .selectFrom('stockLevels')
      .innerJoin('items', (join) =>
        join.onRef('items.id', '=', 'stockLevels.itemId').onRef('items.workspaceId', '=', 'stockLevels.workspaceId'),
      ),
  usual: sql`quantity <> 0`,
  measures: { qty: quantity('quantity'), value: worth('quantity') },
  states: { inStock: stockStates('quantity').inStock, negativeStock: stockStates('quantity').negativeStock },
  means: { product: '' },
  refs: { item: 'itemId', warehouse: 'warehouseId' },
  order: { by: 'qty', direction: 'desc' },
  row: ITEM_ROW,
};

const warehouses = {
  areas: ['inventory'],
  from: (ctx) => ctx.db.selectFrom('warehouses').where('archived', '=', false),
  refs: { warehouse: 'id' },
  lists: 'warehouse',
  order: { column: 'sortName', direction: 'asc' },
  row: {
    columns: ['id', 'name', 'location'],
    present: (_ctx, { id, name, location }) => ({ type: 'warehouse', id, label: name, detail: location }),
  },
};

export const INVENTORY_SUBJECTS = { items, stockLevels, warehouses };
