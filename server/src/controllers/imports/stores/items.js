import { fold } from '#domain/text.js';
import {
  createItems,
  createWarehouse,
  removeUnusedItems,
  removeUnusedWarehouses,
  skuFromName,
} from '../../inventory/index.js';
import { findActive } from '../../workspace/index.js';

const itemsWith = (ctx, column, keys) =>
  keys.length
    ? ctx.db.selectFrom('items').select(['name', 'sortName', 'skuKey']).where(column, 'in', keys).execute()
    : [];

function warehouseFor(ctx, warehouseId) {
  if (warehouseId) return findActive(ctx, 'warehouses', warehouseId, 'warehouseId');
  return ctx.db.selectFrom('warehouses').selectAll().where('archived', '=', false).orderBy('id').executeTakeFirst();
}

// Makes SKUs from names, clear of the workspace's and of those that the file gives to its other rows.
function skuMaker(ctx, given) {
  const counts = new Map();
  function next({ name }) {
    const base = skuFromName(name);
    counts.set(base, (counts.get(base) ?? 0) + 1);
    return counts.get(base) === 1 ? base : `${base}-${counts.get(base)}`;
  }
  return async (items) => {
    let waiting = items;
    while (waiting.length) {
      for (const item of waiting) item.sku = next(item);
      const keys = waiting.map(({ sku }) => fold(sku));
      for (const { skuKey } of await itemsWith(ctx, 'skuKey', keys)) given.add(skuKey);
      waiting = waiting.filter((_, at) => given.has(keys[at]) || !given.add(keys[at]));
    }
  };
}

export const itemStore = {
  area: () => 'inventory',
  tables: ['items', 'stockMovements', 'stockLevels'],

  async open(ctx, report, { warehouseId }) {
    let warehouse = await warehouseFor(ctx, warehouseId);
    const givenSkus = new Set();
    const makeSkus = skuMaker(ctx, givenSkus);
    const warehouseName = warehouse?.name ?? ctx.t('imports:mainWarehouse');
    return {
      async sift(records) {
        const keysOf = (field) => records.flatMap(({ values }) => fold(values[field]) || []);
        const bySku = new Map((await itemsWith(ctx, 'skuKey', keysOf('sku'))).map((it) => [it.skuKey, it]));
        const names = new Set((await itemsWith(ctx, 'sortName', keysOf('name'))).map((it) => it.sortName));
        return records.filter(({ row, values: { sku, name, stock } }) => {
          const holder = bySku.get(fold(sku));
          if (holder && holder.sortName !== fold(name)) return report.skip(row, 'skuTaken', { sku, name: holder.name });
          if (holder || (!sku && names.has(fold(name)))) return report.skip(row, 'exists', { name });
          if (sku) givenSkus.add(fold(sku));
          if (stock) report.summary.warehouse = { id: warehouse?.id ?? null, name: warehouseName };
          return true;
        });
      },
      describe: ({ name, sku, price, stock }) => ({
        title: name,
        detail: [sku, stock && ctx.t('imports:inStock', { stock })].filter(Boolean).join(' · '),
        amount: price,
      }),
      async save(list) {
        const needsWarehouse = !warehouse && report.summary.warehouse;
        if (needsWarehouse) warehouse = await createWarehouse(ctx, { name: warehouseName });
        await makeSkus(list.filter(({ sku }) => !sku));
        const opening = { warehouseId: warehouse?.id, reason: ctx.t('imports:openingStock') };
        return { item: await createItems(ctx, list, opening), warehouse: needsWarehouse ? [warehouse] : [] };
      },
    };
  },

  undo: { item: removeUnusedItems },
  undoIfUnused: { warehouse: removeUnusedWarehouses },
};
