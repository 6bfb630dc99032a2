// These are written with every document or payment anyway, so a few more columns cost no further page.
// With them, the totals of a table read no row.
const WIDENED = [
  [
    'documents',
    'unpaid',
    ['type', 'dueDate', 'id', 'partyId', 'baseBalance', 'baseTotal', 'status', 'unpaid'],
    'unpaid',
  ],
  [
    'documents',
    'ws_status_issueDate_id_type',
    ['status', 'issueDate', 'id', 'type', 'baseTotal', 'writtenOff', 'unpaid'],
  ],
  ['payments', 'ws_date_id', ['date', 'id', 'side', 'status', 'baseAmount']],
];

export async function up({ db, index }) {
  for (const [table, name, columns, where] of WIDENED) {
    await db.schema.dropIndex(`${table}_${name}`).execute();
    await index(table, ['workspaceId', ...columns], { name, where });
  }
  // It also holds the keys of the other orders. No payment changes any of them.
  const byAmount = ['workspaceId', 'type', 'baseTotal', 'id', 'number', 'partyName', 'dueDate'];
  await index('documents', byAmount, { name: 'by_amount', where: `type not in ('salesReturn', 'purchaseReturn')` });
  // Few invoices are written off, and their list would otherwise read all the others.
  await index('documents', ['workspaceId', 'type', 'issueDate', 'id'], {
    name: 'written_off',
    where: '"writtenOff" > 0',
  });
}
