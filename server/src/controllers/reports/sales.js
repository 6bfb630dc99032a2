import { sql } from 'kysely';
import { addDays, endOfMonth, startOfMonth } from '#domain/dates.js';
import { between, total } from '#server/db/queries.js';
import { IS_REVENUE, itemSalesFromLines, QTY_SCALE, signed } from '../books/index.js';
import { ranked } from './paging.js';

// Not the bare column, so that the index of revenue is read in the order of clients, with nothing to sort or look up.
const ISSUE_DATE = sql`"issueDate" || ''`;

const withTotal = ({ amount, ...report }) => ({ total: amount, ...report });

// Revenue by client, largest first: { total, count, rows: [{ partyId, name, invoices, amount }], nextCursor }.
export async function salesByClient(ctx, { from, to, ...paging } = {}) {
  const grouped = between(ctx.db.selectFrom('documents').where(IS_REVENUE), ISSUE_DATE, from, to)
    .select([
      'partyId',
      sql`count(*) filter (where type = 'salesInvoice')`.as('invoices'),
      total(signed(sql`"baseSubtotal"`)).as('amount'),
    ])
    .groupBy('partyId');
  return withTotal(await ranked(ctx, grouped, { table: 'clients', key: 'partyId', by: 'amount' }, paging));
}

// Whole months come from the stored totals, and the days before and after them from the lines.
export function itemSalesBetween(ctx, from, to) {
  const first = from && (from === startOfMonth(from) ? from : addDays(endOfMonth(from), 1));
  const last = to && (to === endOfMonth(to) ? to : addDays(startOfMonth(to), -1));
  const days = (start, end) => between(itemSalesFromLines(ctx), 'issueDate', start, end);
  if (first && last && first > last) return days(from, to);
  const stored = ctx.db.selectFrom('monthlyItemSales').select(['itemId', 'qty', 'amount']);
  return between(stored, 'month', first?.slice(0, 7), last?.slice(0, 7))
    .$if(first !== from, (it) => it.unionAll(days(from, addDays(first, -1))))
    .$if(last !== to, (it) => it.unionAll(days(addDays(last, 1), to)));
}

// Revenue by item, largest first: { total, count, rows: [{ itemId, sku, name, qty, amount }], nextCursor }.
// Free text, deposits and their deductions share the row whose itemId is null, so the rows add up to revenue.
export async function salesByItem(ctx, { from, to, ...paging } = {}) {
  const grouped = ctx.db
    .selectFromQuery(itemSalesBetween(ctx, from, to), 'sold')
    .select(['itemId', total(sql`case when "itemId" <> '' then qty end`).as('qty'), total('amount').as('amount')])
    .groupBy('itemId')
    .having(sql`sum(amount) <> 0 or (sum(qty) <> 0 and "itemId" <> '')`);
  const naming = { table: 'items', key: 'itemId', names: ['sku', 'name'], by: 'amount' };
  const report = await ranked(ctx, grouped, naming, paging);
  const withoutItem = { itemId: null, qty: null, name: ctx.t('reports:noItem') };
  report.rows.forEach((row) => Object.assign(row, row.itemId ? { qty: row.qty / QTY_SCALE } : withoutItem));
  return withTotal(report);
}
