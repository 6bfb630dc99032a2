import { fileForm } from '../../server/test/support/caller.js';
import { pay } from '../../server/test/support/records.js';
import { importStatement, linesOf, statementOf } from '../../server/test/support/statements.js';

export async function bankStatement({ owner, savings, today, sell }) {
  const account = await owner.post('/bank-accounts', { name: 'Stated' });
  const [quoted, short, recorded] = [await sell(10_000), await sell(20_000), await sell(5000)];
  await pay(owner, recorded, recorded.total, { bankAccountId: account.id });
  const [{ id: movementId }] = (await owner.get(`/bank-accounts/${account.id}/movements`)).items;
  // Each line's amount, and what it is confirmed as.
  const byHand = [
    [short.total - 150, { kind: 'invoices', documentIds: [short.id], fee: 150 }],
    [recorded.total, { kind: 'recorded', movementIds: [movementId] }],
    [-6480, { kind: 'expense', categoryId: 'fuel', taxRate: 19 }],
    [-900, { kind: 'transfer', accountId: savings.id }],
    [2500, { kind: 'other', otherKind: 'ownerDeposit' }],
    [-7, { kind: 'setAside' }],
  ];
  const rows = [
    ...byHand.map(([amount]) => ({ date: today, amount, text: 'Booking' })),
    { date: today, amount: quoted.total, counterparty: quoted.partyName, text: quoted.number },
  ];
  await importStatement(owner, account, statementOf(rows));
  const lines = await linesOf(owner, account);
  for (const [at, [, explanation]] of byHand.entries()) {
    await owner.post(`/bank-lines/${lines[at].id}/confirm`, explanation);
  }
  await owner.post(`/bank-accounts/${account.id}/confirm-sure`);
  await owner.post(`/bank-lines/${lines[0].id}/undo`);

  const mistaken = await importStatement(owner, savings, statementOf(rows.slice(2, 4)));
  await owner.post(`/bank-statements/${mistaken.id}/undo`);
}

export async function eInvoices({ owner, supplierXml }) {
  const bill = await owner.post('/imports/e-invoice', fileForm(supplierXml, 'invoice.xml'));
  await owner.post(`/documents/${bill.id}/send`);
}

export async function imports({ owner, today }) {
  const sheet = (...rows) => fileForm(rows.join('\n'), 'sheet.csv');
  await owner.post('/imports/invoices', sheet('Number,Client,Date,Total', `OLD-1,Imported Firm,${today},120.50`));
  await owner.post('/imports/items', sheet('Name,Price', 'Imported valve,4.25'));
  const mistaken = await owner.post('/imports/clients', sheet('Name', 'Mistaken Firm'));
  await owner.post(`/imports/${mistaken.id}/undo`);
}
