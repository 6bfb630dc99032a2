import { sql } from 'kysely';
import { sideOf } from '#domain/documents.js';
import { total } from '#server/db/queries.js';
import { BOOKED_AMOUNT } from './baseFigures.js';

export const QTY_SCALE = 10_000;

// `isBooked` in SQL. IS_REVENUE is spelled as in the index that holds those rows.
export const IS_BOOKED = sql`type <> 'proposal' and status not in ('draft', 'void') and not imported`;
export const IS_REVENUE = sql`type in ('salesInvoice', 'salesReturn') and status not in ('draft', 'void') and not imported`;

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
      total(signed(BOOKED_AMOUNT)).as('amount'),
    ])
    .where(IS_REVENUE)
    .groupBy('lines.itemId');

const MONTH = sql`substr("issueDate", 1, 7)`;

// The stored table, recomputed for `verify`.
export const itemSalesByMonth = (db) => itemSalesFromLines({ db }).select(MONTH.as('month')).groupBy(MONTH).execute();

// Keeps the totals behind the item report, when a document is issued or voided.
export async function updateItemSales(ctx, document, lines, sign) {
  for (const { itemId, qty, amount } of sideOf(document) === 'sales' ? lines : []) {
    await ctx.db.accumulate(
      'monthlyItemSales',
      { month: document.issueDate.slice(0, 7), itemId: itemId ?? '' },
      { qty: sign * Math.round(qty * QTY_SCALE), amount: sign * amount },
    );
  }
}
