export async function up({ index }) {
  const booked = ['workspaceId', 'issueDate', 'categoryId', 'type', 'subtotal', 'taxExpense', 'sourceDocId'];
  await index('documents', [...booked, 'status', 'imported'], {
    name: 'costs',
    where: `type in ('purchaseInvoice', 'purchaseReturn') and status not in ('draft', 'void') and not imported`,
  });
  await index('ledgerEntries', ['workspaceId', 'date'], { name: 'write_offs', where: `kind = 'writeOff'` });
  await index('cashShares', ['workspaceId', 'date', 'documentId', 'net', 'expensed'], {
    name: 'costs',
    where: `side = 'purchases'`,
  });
  await index('documents', ['workspaceId', 'partyId', 'paidOn', 'dueDate'], {
    name: 'lateness',
    where: `"paidOn" is not null and "paidAmount" > 0 and type = 'salesInvoice'`,
  });
}
