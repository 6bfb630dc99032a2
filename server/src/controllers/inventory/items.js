import { sql } from 'kysely';
import { fold, searchTextOf } from '#domain/text.js';
import { exists, filtered, matching, total } from '#server/db/queries.js';
import { ascending, tablePage } from '#server/db/sorting.js';
import { conflict } from '#server/errors.js';
import { checkTaxIds, removeOrArchive, savedTaxes } from '../workspace/index.js';

// Spelled as in the index that holds these rows.
export const IS_LOW_STOCK = sql`kind = 'product' and "reorderLevel" > 0 and stock <= "reorderLevel"`;

export const itemSearchColumnsOf = ({ name, sku }) => ({
  sortName: fold(name),
  skuKey: fold(sku),
  searchText: searchTextOf(name, sku),
});

export const skuFromName = (name) =>
  [...fold(name).replace(/[^\p{L}\p{N}]+/gu, '-')].slice(0, 24).join('').replace(/^-|-$/g, '').toUpperCase() || 'ITEM';

const isSkuTaken = (ctx, sku) => exists(ctx.db.selectFrom('items').where('skuKey', '=', fold(sku)));

async function freeSkuFor(ctx, name) {
  const base = skuFromName(name);
  for (let count = 1; ; count += 1) {
    const sku = count === 1 ? base : `${base}-${count}`;
    if (!(await isSkuTaken(ctx, sku))) return sku;
  }
}

async function demandFreeSku(ctx, sku) {
  if (await isSkuTaken(ctx, sku)) throw conflict('inventory:skuTaken', {}, 'sku');
}

export function searchItems(ctx, { q, sku, kind, counted, lowStock, archived = false }) {
  const query = matching(
    filtered(ctx.db.selectFrom('items'), { archived, kind, counted, skuKey: sku ? fold(sku) : null }),
    q,
  );
  return lowStock ? query.where(IS_LOW_STOCK) : query;
}

export const ITEM_TABLE = {
  indexed: { name: ascending('sortName', 'id') },
  sorted: { sku: 'skuKey', stock: 'stock', price: 'price', cost: 'cost' },
  sums: { stock: total('stock') },
};

export const listItems = (ctx, input) => tablePage(ctx, searchItems(ctx, input).selectAll(), input, ITEM_TABLE);

// For a spreadsheet, which another workspace can import by those names.
export async function listItemsWithTaxNames(ctx, input) {
  const [found, names] = [await listItems(ctx, input), new Map((await savedTaxes(ctx)).map((it) => [it.id, it.name]))];
  for (const item of found.items) item.taxNames = item.taxIds.map((id) => names.get(id)).join(' + ');
  return found;
}

export const showItem = (ctx, { id }) => ctx.db.find('items', id);

// With no stock and no reorder level, a product that is not counted stays out of every stock figure by itself.
const reorderingOf = ({ counted }) => counted === false && { reorderLevel: 0 };

export async function createItem(ctx, input) {
  if (input.sku) await demandFreeSku(ctx, input.sku);
  await checkTaxIds(ctx, input);
  const { pricesIncludeTax } = ctx.workspace;
  const values = { pricesIncludeTax, ...input, sku: input.sku || (await freeSkuFor(ctx, input.name)) };
  const item = await ctx.db.create('items', { ...values, ...reorderingOf(values), ...itemSearchColumnsOf(values) });
  ctx.audit('create', 'item', item);
  return item;
}

// A product's stock would be stranded. Returning what was sold as a service would add stock that never left.
async function demandKindFree(ctx, { id, kind }) {
  const issuedLines = ctx.db
    .selectFrom('documentLines')
    .innerJoin('documents', 'documents.id', 'documentLines.documentId')
    .where('status', '<>', 'draft');
  const uses = kind === 'product' ? ctx.db.selectFrom('stockMovements') : issuedLines;
  if (!(await exists(uses.where('itemId', '=', id)))) return;
  throw conflict(kind === 'product' ? 'inventory:kindFixed' : 'inventory:serviceInUse', {}, 'kind');
}

// An archived or uncounted product's stock would count in every total, and be out of sight.
async function demandNoStock(ctx, id, field) {
  const stocked = ctx.db.selectFrom('stockLevels').where('itemId', '=', id).where('quantity', '<>', 0);
  if (await exists(stocked)) throw conflict('inventory:itemHoldsStock', {}, field);
}

// For the same reason, one comes back when a document moves its stock.
export async function reopenItems(ctx, ids) {
  const archived = ctx.db.selectFrom('items').select('id').where('id', 'in', ids).where('archived', '=', true);
  for (const { id } of await archived.execute()) await updateItem(ctx, { id, archived: false });
}

export async function updateItem(ctx, changes) {
  const before = await ctx.db.find('items', changes.id);
  await checkTaxIds(ctx, changes);
  if (changes.archived) await demandNoStock(ctx, before.id);
  if (changes.counted === false) await demandNoStock(ctx, before.id, 'counted');
  const sku = changes.sku || before.sku;
  if (fold(sku) !== before.skuKey) await demandFreeSku(ctx, sku);
  if (changes.kind && changes.kind !== before.kind) await demandKindFree(ctx, before);
  const item = await ctx.db.update('items', before, {
    ...changes,
    ...reorderingOf({ ...before, ...changes }),
    ...(changes.counted && !before.counted && { countedSince: ctx.now }),
    sku,
    ...itemSearchColumnsOf({ ...before, ...changes, sku }),
  });
  ctx.audit('edit', 'item', item, { before, module: 'inventory' });
  return item;
}

export async function deleteItem(ctx, { id }) {
  await demandNoStock(ctx, id);
  await removeOrArchive(ctx, 'items', 'item', id);
}
