import { sql } from 'kysely';
import { DOCUMENT_TYPES, sideOf } from '#domain/documents.js';
import { isBooked } from '#domain/figures.js';
import { taxByRate } from '#domain/totals.js';
import { total } from '#server/db/queries.js';
import { linesOf } from './linesOf.js';

export const QTY_SCALE = 10_000;

// `isBooked` in SQL. IS_REVENUE is spelled as in the index that holds those rows.
export const IS_BOOKED = sql`type <> 'proposal' and status not in ('draft', 'void') and not imported`;
export const IS_REVENUE = sql`type in ('salesInvoice', 'salesReturn') and status not in ('draft', 'void') and not imported`;

const SIDE = sql`case when type in ('salesInvoice', 'salesReturn') then 'sales' else 'purchases' end`;
export const signed = (value) => sql`case when type in ('salesReturn', 'purchaseReturn') then -1 else 1 end * ${value}`;

export const linesWithDocuments = (ctx) =>
  ctx.db
    .selectFrom('documents')
    .innerJoin('documentLines as lines', (join) =>
      join.onRef('lines.documentId', '=', 'documents.id').onRef('lines.workspaceId', '=', 'documents.workspaceId'),
    );

// What monthlyItemSales holds, worked out from the lines themselves.
export const itemSalesFromLines = (ctx) =>
  linesWithDocuments(ctx)
    .select([
      sql`coalesce("itemId", '')`.as('itemId'),
      total(signed(sql`cast(round(qty * ${sql.lit(QTY_SCALE)}) as bigint)`)).as('qty'),
      total(signed(sql`amount`)).as('amount'),
    ])
    .where(IS_REVENUE)
    .groupBy('lines.itemId');

const MONTH = sql`substr("issueDate", 1, 7)`;

// Both stored tables, recomputed for `verify`.
export const itemSalesByMonth = (db) => itemSalesFromLines({ db }).select(MONTH.as('month')).groupBy(MONTH).execute();

export const taxByDay = (db) =>
  linesWithDocuments({ db })
    .select(['issueDate as date', SIDE.as('side'), 'taxRate'])
    .select(['amount', 'tax'].map((name) => total(signed(sql.ref(name))).as(name)))
    .where(IS_BOOKED)
    .groupBy(['issueDate', 'type', 'taxRate'])
    .execute();

// Keeps the totals behind the tax and item reports, when a document is issued or voided.
export async function updateLineTotals(ctx, before, after) {
  const sign = (isBooked(after) - isBooked(before)) * DOCUMENT_TYPES[after.type].sign;
  if (!sign) return;
  const [lines, side, date] = [await linesOf(ctx, after.id), sideOf(after), after.issueDate];
  for (const { taxRate, amount, tax } of taxByRate(lines)) {
    await ctx.db.accumulate('dailyTaxTotals', { date, side, taxRate }, { amount: sign * amount, tax: sign * tax });
  }
  for (const { itemId, qty, amount } of side === 'sales' ? lines : []) {
    await ctx.db.accumulate(
      'monthlyItemSales',
      { month: date.slice(0, 7), itemId: itemId ?? '' },
      { qty: sign * Math.round(qty * QTY_SCALE), amount: sign * amount },
    );
  }
}
