import { itemSalesByMonth, taxByDay } from '#server/controllers/books/index.js';

export default [
  { table: 'dailyTaxTotals', key: ['date', 'side', 'taxRate'], columns: ['amount', 'tax'], expected: taxByDay },
  { table: 'monthlyItemSales', key: ['month', 'itemId'], columns: ['qty', 'amount'], expected: itemSalesByMonth },
];
