import { sumOf } from '#domain/money.js';
import { everyMonth, periodOfMonth, REPORT_PERIODS } from '#domain/periods.js';
import { figureByMonth, stockValueOf } from '../reports/index.js';
import { countsByPeriod } from './zonedCounts.js';

const PRODUCTS_CHARTED = 5;

async function ticketVolume(ctx, period) {
  const months = everyMonth([], period).map(({ month }) => periodOfMonth(month));
  const counts = await countsByPeriod(ctx, 'tickets', 'createdAt', months);
  const rows = counts.map(({ date, count }) => ({ month: date.slice(0, 7), amount: count }));
  return { total: sumOf(rows, 'amount'), rows: everyMonth(rows, period) };
}

// The last twelve months. A chart is null for a role that may not view the data behind it.
export async function showCharts(ctx) {
  const period = REPORT_PERIODS.last12Months(ctx.today);
  async function byMonth(figure) {
    const { total, rows } = await figureByMonth(ctx, figure, period);
    return { total, rows: everyMonth(rows, period) };
  }
  return {
    revenue: ctx.can('invoices') ? await byMonth('revenue') : null,
    expenses: ctx.can('purchases') ? await byMonth('expenses') : null,
    stockValue: ctx.can('inventory') ? await stockValueOf(ctx, { limit: PRODUCTS_CHARTED }) : null,
    tickets: ctx.can('helpdesk') ? await ticketVolume(ctx, period) : null,
  };
}
