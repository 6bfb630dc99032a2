import { AREA_OF_SIDE } from './documents.js';
import { AGEING_BANDS } from './figures.js';

const amounts = (...keys) => Object.fromEntries(keys.map((key) => [key, 'money']));

const byMonth = (path, area) => ({
  path,
  areas: ['insights', area],
  hasPeriod: true,
  columns: { month: 'month', amount: 'money' },
});

const ageing = (side, path) => ({
  path,
  side,
  areas: [AREA_OF_SIDE[side]],
  hasDay: true,
  sortedBy: 'total',
  columns: { name: 'text', ...amounts(...AGEING_BANDS.map(({ name }) => name), 'total', 'credit', 'net') },
});

// Whether a figure goes by the dates of documents or of payments.
export const BASES = ['invoice', 'cash'];

// Each report's address under /reports, the areas that it needs `view` on (all of them), and its columns by kind.
// One with `sortedBy` starts with the largest in that column, and can be sorted by any.
export const REPORTS = {
  revenue: byMonth('revenue', 'invoices'),
  expenses: byMonth('expenses', 'purchases'),
  collected: byMonth('collected', 'invoices'),
  receivables: ageing('sales', 'receivables'),
  payables: ageing('purchases', 'payables'),
  salesByClient: {
    path: 'sales-by-client',
    sortedBy: 'amount',
    areas: ['invoices'],
    hasPeriod: true,
    columns: { name: 'text', invoices: 'number', amount: 'money' },
  },
  salesByItem: {
    path: 'sales-by-item',
    sortedBy: 'amount',
    areas: ['invoices'],
    hasPeriod: true,
    columns: { name: 'text', sku: 'text', qty: 'number', amount: 'money' },
  },
  tax: {
    path: 'tax',
    areas: ['invoices', 'purchases'],
    hasPeriod: true,
    hasBasis: true,
    columns: {
      taxRate: 'percent',
      name: 'text',
      category: 'text',
      ...amounts('sales', 'salesTax', 'purchases', 'purchasesTax', 'expensedTax', 'due'),
    },
  },
  euSales: {
    path: 'eu-sales',
    sortedBy: 'amount',
    areas: ['invoices'],
    hasPeriod: true,
    columns: { vatId: 'text', name: 'text', category: 'text', amount: 'money' },
  },
  // Its table also has a column for each month.
  profit: {
    path: 'profit-and-loss',
    areas: ['invoices', 'purchases'],
    hasPeriod: true,
    hasBasis: true,
    columns: { name: 'text', amount: 'money' },
  },
  cashAhead: {
    path: 'cash-ahead',
    areas: ['banking', 'invoices', 'purchases'],
    columns: { from: 'date', ...amounts('moneyIn', 'moneyOut', 'balance') },
  },
  stockValue: {
    path: 'stock-value',
    sortedBy: 'amount',
    areas: ['insights', 'inventory'],
    columns: { name: 'text', sku: 'text', qty: 'number', cost: 'money', amount: 'money' },
  },
  // The area of the side that it is asked for is checked when it is read.
  statement: {
    path: 'statement',
    areas: [],
    hasPeriod: true,
    columns: { date: 'date', entry: 'text', number: 'text', amount: 'money', balance: 'money' },
  },
};
