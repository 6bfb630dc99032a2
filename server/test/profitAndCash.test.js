import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newStaff } from './support/caller.js';
import { filesOfZip, rowsOfCsv } from './support/files.js';
import { addClient, addIssued, creditNote, line, pay } from './support/records.js';
import { startServer } from './support/server.js';

const TODAY = '2027-04-20';
const server = await startServer({ now: `${TODAY}T12:00:00Z` });

const newOwner = () => server.newOwner({ currency: 'EUR' });
const APRIL = 'from=2027-04-01&to=2027-04-30';
const spend = (owner, total, details) =>
  owner.post('/expenses', { total, date: TODAY, description: 'Pipe', ...details });

test('profit is revenue less expenses, both without tax', async () => {
  const owner = await newOwner();
  await addIssued(owner, [line(1, 119000, 19)], { pricesIncludeTax: true });
  await spend(owner, 23800, { taxRate: 19 });
  const expected = { revenue: 100000, expenses: 20000, exchangeGain: 0, profit: 80000 };
  assert.deepEqual(await owner.get(`/reports/profit?${APRIL}`), expected);
  await (await newStaff(owner, { invoices: 'view' })).refused(403, 'GET', '/reports/profit');
});

test('on a cash basis each payment counts for its share, and a write-off for nothing', async () => {
  const owner = await newOwner();
  const march = { issueDate: '2027-03-10' };
  const invoice = await addIssued(owner, [line(1, 100000, 20)], march);
  await pay(owner, invoice, 30000);
  const bill = await addIssued(owner, [line(1, 8000, 20)], { ...march, type: 'purchaseInvoice', categoryId: 'rent' });
  await pay(owner, bill, 4800);
  await owner.post(`/documents/${invoice.id}/write-off`, { reason: 'Gone' });
  const cash = await owner.get(`/reports/profit-and-loss?${APRIL}&basis=cash`);
  assert.deepEqual([cash.revenue, cash.categories[0].name, cash.profit], [25000, 'Rent and utilities', 21000]);

  const profits = async () => (await owner.get('/reports/profit-and-loss')).rows.map(({ profit }) => profit);
  assert.deepEqual(await profits(), [92000, -75000]);
  await owner.post(`/documents/${invoice.id}/undo-write-off`);
  assert.deepEqual(await profits(), [92000, 0]);
});

test('a return follows its bill’s category, and the files add up to the same figures', async () => {
  const owner = await newOwner();
  await addIssued(owner, [line(1, 5000)], { issueDate: '2027-03-10' });
  const bill = await addIssued(owner, [line(3, 1000)], { type: 'purchaseInvoice' });
  await creditNote(owner, bill, 1);
  await owner.patch(`/documents/${bill.id}/filing`, { categoryId: 'materials' });
  await spend(owner, 700);
  const { categories } = await owner.get('/reports/profit-and-loss');
  assert.deepEqual(
    categories.map(({ categoryId, amount }) => `${categoryId} ${amount}`),
    ['materials 2000', 'none 700'],
  );
  const behind = await owner.get('/reports/documents?booked=purchases&categoryId=materials');
  assert.deepEqual(
    behind.items.map(({ amount }) => amount),
    [-1000, 3000],
  );

  const files = await filesOfZip(await owner.get('/exports/period.zip?from=2027-03-01&to=2027-04-30&pdfs=false'));
  assert.deepEqual(rowsOfCsv(files['Profit and loss.csv']).map(Object.values), [
    ['Revenue', '50.00', '0.00', '50.00'],
    ['Goods and materials', '0.00', '-20.00', '-20.00'],
    ['No category', '0.00', '-7.00', '-7.00'],
    ['Profit', '50.00', '-27.00', '23.00'],
  ]);
  assert.deepEqual(
    rowsOfCsv(files['Expenses.csv']).map((row) => row.Amount),
    ['30.00', '-10.00', '7.00'],
  );
});

test('cash ahead goes by usual lateness, promises, credit, bills and recurring invoices', async () => {
  const owner = await newOwner();
  await owner.post('/bank-accounts', { name: 'Current', openingBalance: 1000 });
  const [slow, sworn, prepaid] = await Promise.all(
    ['Slow', 'Sworn', 'Prepaid'].map((name) => addClient(owner, { name })),
  );
  const owe = ({ id }, total, dueDate, more) =>
    addIssued(owner, [line(1, total)], { partyId: id, issueDate: '2026-12-01', dueDate, ...more });
  await pay(owner, await owe(slow, 5, '2027-03-01'), 5, { date: '2027-03-21' });
  await owe(slow, 100, '2027-04-22');
  await owe(slow, 77, '2026-12-02');
  await owe(sworn, 300, '2027-04-01');
  await owner.post(`/clients/${sworn.id}/interactions`, {
    type: 'call',
    note: 'Soon',
    promisedDate: '2027-05-05',
    promisedAmount: 200,
  });
  await owner.post('/receipts', { partyId: prepaid.id, amount: 40, method: 'cash', keepRest: true });
  await owe(prepaid, 15, '2026-12-02');
  await owe(prepaid, 35, TODAY);
  await owe(slow, 2000, '2027-04-02', { type: 'purchaseInvoice' });
  const monthly = { frequency: 'monthly', nextDate: '2027-05-20', paymentTerms: 0, lines: [line(1, 1000, 10)] };
  await owner.post('/recurring-invoices', { ...monthly, partyId: sworn.id });

  const { rows, opening, balance, doubtful, lowest } = await owner.get('/reports/cash-ahead');
  assert.deepEqual(
    rows.map(({ moneyIn }) => moneyIn),
    [10, 100, 200, 100, 1100, 0, 0, 0, 1100, 0, 0, 0, 0],
  );
  assert.deepEqual([opening, balance, doubtful, lowest.from, lowest.balance], [1000, 1610, 77, TODAY, -990]);
  const itemsOf = async ({ from }) => (await owner.get(`/reports/cash-ahead/items?date=${from}`)).items;
  assert.deepEqual(
    (await itemsOf(rows[0])).map(({ kind, amount }) => `${kind} ${amount}`),
    ['bill -2000', 'invoice 10'],
  );
  const [{ partyName, date, reason }] = await itemsOf(rows[3]);
  assert.deepEqual([partyName, date, reason], ['Slow', '2027-05-12', 'usuallyLate']);
  const noBank = await newStaff(owner, { invoices: 'view', purchases: 'view' });
  for (const path of ['', '/items']) await noBank.refused(403, 'GET', `/reports/cash-ahead${path}`);
});

test('a part payment lowers what cash ahead expects on the promised day', async () => {
  const owner = await newOwner();
  const invoice = await addIssued(owner, [line(1, 500)], { dueDate: TODAY });
  const promise = { type: 'call', note: 'Soon', promisedDate: '2027-05-05', promisedAmount: 200 };
  await owner.post(`/clients/${invoice.partyId}/interactions`, promise);
  await pay(owner, invoice, 150);
  const { rows } = await owner.get('/reports/cash-ahead');
  assert.deepEqual([rows[0].moneyIn, rows[2].moneyIn], [300, 50]);
});

test('cash ahead expects each open instalment on its own date', async () => {
  const owner = await newOwner();
  const invoice = await addIssued(owner, [line(1, 900)]);
  const instalments = [TODAY, '2027-04-27', '2027-05-11'].map((dueDate) => ({ dueDate, amount: 300 }));
  await owner.put(`/documents/${invoice.id}/instalments`, { instalments });
  await pay(owner, invoice, 400);
  const { rows } = await owner.get('/reports/cash-ahead');
  assert.deepEqual(
    rows.slice(0, 4).map(({ moneyIn }) => moneyIn),
    [0, 200, 0, 300],
  );
});
