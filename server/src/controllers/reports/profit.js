import { sql } from 'kysely';
import { sideOf } from '#domain/documents.js';
import { groupBy } from '#domain/groupBy.js';
import { sumOf } from '#domain/money.js';
import { shareOut } from '#domain/pricing/index.js';
import { between, total } from '#server/db/queries.js';
import { CATEGORY, EXCHANGE_GAIN, exchangeEntries, IS_COST, signed } from '../books/index.js';
import { categoryNamer } from '../expenses/index.js';

const FIGURES = ['revenue', 'expenses', 'writeOffs', 'exchangeGain', 'profit'];

function byMonth(query, date, { from, to }, amount) {
  const month = sql`substr(${sql.ref(date)}, 1, 7)`;
  return between(query, date, from, to)
    .select([month.as('month'), total(amount).as('amount')])
    .groupBy(month);
}

const byCategory = (query) => query.select(CATEGORY.as('categoryId')).groupBy(CATEGORY);

const withDocuments = (ctx, table) =>
  ctx.db
    .selectFrom(table)
    .innerJoin('documents', (join) =>
      join
        .onRef('documents.id', '=', `${table}.documentId`)
        .onRef('documents.workspaceId', '=', `${table}.workspaceId`),
    );

// Each without its share of the invoice's tax. A bill that was written off is a gain.
async function writeOffsIn(ctx, { from, to }) {
  const entries = await between(withDocuments(ctx, 'ledgerEntries'), 'date', from, to)
    .select(['date', 'baseSettled', 'type', 'baseTotal', sql`"baseSubtotal" + "baseTaxExpense"`.as('net')])
    .where(sql`kind = 'writeOff'`)
    .execute();
  return entries.map((entry) => {
    const [net] = shareOut(entry.baseSettled, [entry.net, entry.baseTotal - entry.net]);
    return { month: entry.date.slice(0, 7), amount: sideOf(entry) === 'sales' ? net : -net };
  });
}

// Each answers rows of { month, amount } for every figure, and those of expenses add `categoryId`.
const SOURCES = {
  async invoice(ctx, period) {
    const costs = ctx.db.selectFrom('documents').where(IS_COST);
    return {
      revenue: await byMonth(ctx.db.selectFrom('dailyTotals'), 'date', period, 'revenue').execute(),
      expenses: await byCategory(
        byMonth(costs, 'issueDate', period, signed(sql`("baseSubtotal" + "baseTaxExpense")`)),
      ).execute(),
      writeOffs: await writeOffsIn(ctx, period),
    };
  },
  // What was never paid was never counted, so there is nothing to write off.
  async cash(ctx, period) {
    const sales = ctx.db.selectFrom('dailyCashTotals').where('side', '=', 'sales');
    const costs = withDocuments(ctx, 'cashShares').where(sql`side = 'purchases'`);
    return {
      revenue: await byMonth(sales, 'date', period, 'net').execute(),
      expenses: await byCategory(byMonth(costs, 'date', period, sql`net + expensed`)).execute(),
    };
  },
};

function summed(amounts, nameOf) {
  const ofFigure = (name) => amounts.filter(({ figure }) => figure === name);
  const [revenue, expenses, writeOffs, exchangeGain] = FIGURES.map((name) => sumOf(ofFigure(name), 'amount'));
  const categories = [...groupBy(ofFigure('expenses'), ({ categoryId }) => categoryId)]
    .map(([categoryId, rows]) => ({ categoryId, name: nameOf(categoryId), amount: sumOf(rows, 'amount') }))
    .sort((a, b) => b.amount - a.amount);
  const profit = revenue - expenses - writeOffs + exchangeGain;
  return { revenue, expenses, writeOffs, exchangeGain, profit, categories };
}

// The FIGURES and the expenses' `categories`, in all and in `rows`, one for each month in which something moved.
export async function profitAndLoss(ctx, { basis = 'invoice', ...period } = {}) {
  const exchangeGain = await byMonth(exchangeEntries(ctx), 'date', period, EXCHANGE_GAIN).execute();
  const amounts = Object.entries({ ...(await SOURCES[basis](ctx, period)), exchangeGain })
    .flatMap(([figure, rows]) => rows.map((row) => ({ ...row, figure })))
    .filter(({ amount }) => amount !== 0);
  const nameOf = await categoryNamer(ctx);
  const rows = [...groupBy(amounts, ({ month }) => month)]
    .map(([month, own]) => ({ month, ...summed(own, nameOf) }))
    .sort((a, b) => (a.month < b.month ? -1 : 1));
  return { ...summed(amounts, nameOf), basis, rows };
}
