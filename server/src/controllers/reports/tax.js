import { sql } from 'kysely';
import { sumOf } from '#domain/money.js';
import { taxKeyOf } from '#domain/pricing/index.js';
import { between, total } from '#server/db/queries.js';

const AMOUNTS = ['sales', 'salesTax', 'purchases', 'purchasesTax', 'expensedTax', 'due'];

const TOTALS_ON = { invoice: 'dailyTaxTotals', cash: 'dailyCashTotals' };

// Wages and loan interest are booked under an unnamed tax that is out of scope, and are no purchases.
const IS_NO_WAGE = sql`not (side = 'purchases' and category = 'outOfScope' and "taxId" = '')`;

const onSide = (side, column) => total(sql`case when side = ${sql.lit(side)} then ${sql.ref(column)} end`);

const sumsOn = (side) => [
  onSide(side, 'base').as(side),
  onSide(side, 'net').as(`${side}Net`),
  onSide(side, 'tax').as(`${side}Tax`),
];

// The AMOUNTS in all and in `rows`, one for each tax. `purchasesTax` is what can be recovered, and `expensedTax` the rest.
export async function taxReport(ctx, { from, to, basis = 'invoice' } = {}) {
  const saved = await ctx.db.selectFrom('taxRates').select(['id', 'name']).execute();
  const taxes = await between(ctx.db.selectFrom(TOTALS_ON[basis]), 'date', from, to)
    .where(IS_NO_WAGE)
    .select(['taxId', 'taxRate', 'category', sql`max(name)`.as('name'), total('expensed').as('expensedTax')])
    .select(['sales', 'purchases'].flatMap(sumsOn))
    .groupBy(['taxRate', 'taxId', 'category'])
    .orderBy('taxRate')
    .orderBy('taxId')
    .orderBy('category')
    .execute();
  const rows = taxes
    .map((row) => ({
      ...row,
      name: saved.find(({ id }) => id === row.taxId)?.name ?? row.name,
      taxKey: taxKeyOf({ id: row.taxId, rate: row.taxRate, category: row.category }),
      due: row.salesTax - row.purchasesTax,
    }))
    .filter((row) => AMOUNTS.some((name) => row[name] !== 0));
  // A line with two taxes is in two rows, and counts once in all.
  const once = { sales: sumOf(taxes, 'salesNet'), purchases: sumOf(taxes, 'purchasesNet') };
  return { ...Object.fromEntries(AMOUNTS.map((name) => [name, sumOf(rows, name)])), ...once, basis, rows };
}
