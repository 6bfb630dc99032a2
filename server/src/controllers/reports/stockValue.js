import { sql } from 'kysely';
import { ranked } from './paging.js';

// Quantity × cost, largest first: { total, count, rows: [{ itemId, sku, name, qty, cost, amount }], nextCursor }.
// An archived product still counts while any of it is in stock.
export async function stockValueOf(ctx, paging = {}) {
  const stocked = ctx.db
    .selectFrom('items')
    .select(['id as itemId', 'stock as qty', 'cost', sql`cast(stock as numeric) * cost`.as('amount')])
    .where('stock', '<>', 0);
  const naming = { table: 'items', key: 'itemId', names: ['sku', 'name'], by: 'amount' };
  const { amount, ...report } = await ranked(ctx, stocked, naming, paging);
  return { total: amount, ...report };
}
