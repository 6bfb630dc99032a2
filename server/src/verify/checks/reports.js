import { itemSalesByMonth, TAX_IDENTITY, TAX_SUMS, taxByDay, taxByDocument } from '#server/controllers/books/index.js';

export default [
  { table: 'dailyTaxTotals', key: ['date', 'side', ...TAX_IDENTITY], columns: TAX_SUMS, expected: taxByDay },
  { table: 'bookedTaxes', key: ['documentId', ...TAX_IDENTITY], columns: TAX_SUMS, expected: taxByDocument },
  { table: 'monthlyItemSales', key: ['month', 'itemId'], columns: ['qty', 'amount'], expected: itemSalesByMonth },
];
