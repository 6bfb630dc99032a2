import { AREA_OF_SIDE } from '#domain/documents.js';
import { REPORTS } from '#domain/reports.js';
import { ageingOf } from './ageing.js';
import { cashAhead } from './cashAhead/weeks.js';
import { euSales } from './euSales.js';
import { figureByMonth } from './monthly.js';
import { profitAndLoss } from './profit.js';
import { salesByClient, salesByItem } from './sales.js';
import { wholeStatementOf } from './statement.js';
import { stockValueOf } from './stockValue.js';
import { taxReport } from './tax.js';

const ROWS_PER_PAGE = 50;

const monthly = (figure) => (ctx, period) => figureByMonth(ctx, figure, period);
const ageing = (side) => (ctx, input) => ageingOf(ctx, { ...input, side });

export async function statementReport(ctx, input) {
  return { ...(await wholeStatementOf(ctx, input)), side: input.side, from: input.from };
}

function statement(ctx, { side = 'sales', ...input }) {
  ctx.demand(AREA_OF_SIDE[side], 'view');
  return statementReport(ctx, { ...input, side });
}

const READERS = {
  revenue: monthly('revenue'),
  expenses: monthly('expenses'),
  collected: monthly('collected'),
  receivables: ageing('sales'),
  payables: ageing('purchases'),
  salesByClient,
  salesByItem,
  tax: taxReport,
  euSales,
  profit: profitAndLoss,
  cashAhead,
  stockValue: stockValueOf,
  statement,
};

export function readReport(ctx, name, input) {
  for (const area of REPORTS[name].areas) ctx.demand(area, 'view');
  return READERS[name](ctx, input);
}

export const showReport = (name) =>
  function showReport(ctx, input) {
    return readReport(ctx, name, { limit: ROWS_PER_PAGE, ...input });
  };
