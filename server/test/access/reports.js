const period = () => ({ from: '2027-01-01', to: '2027-01-31' });
const day = () => ({ asOf: '2027-01-31' });

// No single permission is enough for those joined by "+". reports.test.js tries the pairs.
const REPORTS = {
  revenue: ['insights:view+invoices:view', period],
  expenses: ['insights:view+purchases:view', period],
  collected: ['insights:view+invoices:view', period],
  'stock-value': ['insights:view+inventory:view'],
  tax: ['invoices:view+purchases:view', period],
  'profit-and-loss': ['invoices:view+purchases:view', period],
  'cash-ahead': ['banking:view+invoices:view+purchases:view'],
  receivables: ['invoices:view', day],
  payables: ['purchases:view', day],
  'sales-by-client': ['invoices:view', period],
  'eu-sales': ['invoices:view', period],
  'sales-by-item': ['invoices:view', period],
  statement: ['invoices:view purchases:view', (it) => ({ partyId: it.client.id, side: 'sales', ...period() })],
};

const reportRoutes = Object.fromEntries(
  Object.entries(REPORTS).flatMap(([path, row]) =>
    ['', '.csv', '.pdf'].map((as) => [`GET /reports/${path}${as}`, row]),
  ),
);

export const routes = {
  ...reportRoutes,
  'GET /reports/documents': [
    'invoices:view proposals:view purchases:view',
    (it) => ({ booked: 'sales', itemId: it.item.id, taxRate: 20 }),
  ],
  'GET /reports/profit': ['invoices:view+purchases:view', period],
  'GET /reports/cash-ahead/items': ['banking:view+invoices:view+purchases:view', () => ({ date: '2027-01-31' })],
  'GET /reports/collections': ['invoices:view', period],
  'GET /insights/charts': ['insights:view'],
  'GET /insights/calendar': ['insights:view', () => ({ month: '2027-01' })],
  'GET /insights/calendar/entries': ['insights:view', () => ({ kind: 'invoices', date: '2027-01-31' })],
  'GET /exports/period.zip': ['invoices:view+purchases:view', period],
  'GET /exports/workspace.zip': ['settings:view+owner'],
};
