import { sql } from 'kysely';
import { sumOf } from '#domain/money.js';
import { between, total } from '#server/db/queries.js';

const AMOUNTS = ['sales', 'salesTax', 'purchases', 'purchasesTax', 'due'];

const onSide = (side, column) => total(sql`case when side = ${sql.lit(side)} then ${sql.ref(column)} end`);

// { sales, salesTax, purchases, purchasesTax, due }, in all and for each of `rows`, which add their taxRate.
export async function taxReport(ctx, { from, to } = {}) {
  const rates = await between(ctx.db.selectFrom('dailyTaxTotals'), 'date', from, to)
    .select('taxRate')
    .select(['sales', 'purchases'].flatMap((it) => [onSide(it, 'amount').as(it), onSide(it, 'tax').as(`${it}Tax`)]))
    .groupBy('taxRate')
    .orderBy('taxRate')
    .execute();
  const rows = rates
    .map((row) => ({ ...row, due: row.salesTax - row.purchasesTax }))
    .filter((row) => AMOUNTS.some((name) => row[name] !== 0));
  return { ...Object.fromEntries(AMOUNTS.map((name) => [name, sumOf(rows, name)])), rows };
}
