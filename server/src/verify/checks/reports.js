import { TAX_IDENTITY, TAX_SUMS } from '#domain/cashBasis.js';
import { cashSharesFromLedger, itemSalesByMonth, taxByDay, taxByDocument } from '#server/controllers/books/index.js';

export default [
  { table: 'dailyTaxTotals', key: ['date', 'side', ...TAX_IDENTITY], columns: TAX_SUMS, inPage: taxByDay },
  {
    table: 'bookedTaxes',
    key: ['documentId', ...TAX_IDENTITY],
    columns: TAX_SUMS,
    pagedBy: 'documentId',
    inPage: taxByDocument,
  },
  {
    table: 'dailyCashTotals',
    key: ['date', 'side', ...TAX_IDENTITY],
    columns: TAX_SUMS,
    inPage: cashSharesFromLedger,
  },
  {
    table: 'cashShares',
    key: ['entryId', 'documentId', 'date', 'side', ...TAX_IDENTITY],
    columns: TAX_SUMS,
    pagedBy: 'documentId',
    inPage: cashSharesFromLedger,
  },
  { table: 'monthlyItemSales', key: ['month', 'itemId'], columns: ['qty', 'amount'], expected: itemSalesByMonth },
];
