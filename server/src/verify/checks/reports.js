import { TAX_IDENTITY, TAX_SUMS } from '#domain/cashBasis.js';
import { cashSharesFromLedger, itemSalesByMonth, taxByDay, taxByDocument } from '#server/controllers/books/index.js';

export default [
  { table: 'dailyTaxTotals', key: ['date', 'side', ...TAX_IDENTITY], columns: TAX_SUMS, expected: taxByDay },
  { table: 'bookedTaxes', key: ['documentId', ...TAX_IDENTITY], columns: TAX_SUMS, expected: taxByDocument },
  {
    table: 'dailyCashTotals',
    key: ['date', 'side', ...TAX_IDENTITY],
    columns: TAX_SUMS,
    expected: cashSharesFromLedger,
  },
  {
    table: 'cashShares',
    key: ['entryId', 'documentId', 'date', 'side', ...TAX_IDENTITY],
    columns: TAX_SUMS,
    expected: cashSharesFromLedger,
  },
  { table: 'monthlyItemSales', key: ['month', 'itemId'], columns: ['qty', 'amount'], expected: itemSalesByMonth },
];
