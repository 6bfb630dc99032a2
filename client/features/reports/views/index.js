import { ageing } from './ageing';
import { cashAhead } from './cashAhead';
import { monthly } from './monthly';
import { profit } from './profit';
import { euSales, salesByClient, salesByItem, stockValue } from './ranking';
import { statement } from './statement';
import { tax } from './tax';

// How each report looks on a phone: a Summary above one Row for each of its rows.
export const VIEWS = {
  profit,
  cashAhead,
  revenue: monthly,
  expenses: monthly,
  collected: monthly,
  receivables: ageing,
  payables: ageing,
  salesByClient,
  salesByItem,
  stockValue,
  statement,
  tax,
  euSales,
};
