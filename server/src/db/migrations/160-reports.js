import { decimal, integer, requiredText } from '../tables.js';

export async function up({ table, index }) {
  await table(
    'dailyTaxTotals',
    { date: requiredText(), side: requiredText(), taxRate: decimal(), amount: integer(), tax: integer() },
    { key: ['workspaceId', 'date', 'side', 'taxRate'] },
  );

  // Lines with no item are kept under the empty id. `qty` is in ten-thousandths, so that it adds up exactly.
  await table(
    'monthlyItemSales',
    { month: requiredText(), itemId: requiredText(), qty: integer(), amount: integer() },
    { key: ['workspaceId', 'month', 'itemId'] },
  );

  await index('ledgerEntries', ['workspaceId', 'date', 'id']);

  // Totals by client would be nearly as many rows as the invoices, so this index stands in for them.
  await index('documents', ['workspaceId', 'partyId', 'issueDate', 'type', 'subtotal', 'total', 'paidOn', 'imported'], {
    name: 'revenue',
    where: `type in ('salesInvoice', 'salesReturn') and status not in ('draft', 'void')`,
  });
}
