import { listsEuSales } from '#domain/euSales.js';
import { REPORTS } from '#domain/reports.js';

// The order of the menu, each report's icon, and the period that it opens on.
export const REPORT_MENU = {
  profit: { icon: 'stats-chart-outline' },
  cashAhead: { icon: 'telescope-outline' },
  revenue: { icon: 'trending-up-outline' },
  expenses: { icon: 'trending-down-outline' },
  collected: { icon: 'cash-outline' },
  receivables: { icon: 'hourglass-outline' },
  payables: { icon: 'time-outline' },
  statement: { icon: 'reader-outline', opensOn: 'allTime' },
  salesByClient: { icon: 'people-outline' },
  salesByItem: { icon: 'pricetags-outline' },
  tax: { icon: 'calculator-outline', opensOn: 'thisQuarter' },
  euSales: { icon: 'globe-outline', opensOn: 'thisQuarter' },
  stockValue: { icon: 'cube-outline' },
};

const mayRead = (can, name) =>
  name === 'statement' ? can('invoices') || can('purchases') : REPORTS[name].areas.every((area) => can(area));

export const readableReports = (can, workspace) =>
  Object.keys(REPORT_MENU).filter((name) => mayRead(can, name) && (name !== 'euSales' || listsEuSales(workspace)));
