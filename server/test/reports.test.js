import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '#domain/dates.js';
import { sumOf } from '#domain/money.js';
import { REPORTS } from '#domain/reports.js';
import { verify } from '#server/verify/verify.js';
import { newStaff } from './support/caller.js';
import { rowsOfCsv } from './support/files.js';
import { addClient, addDraft, addIssued, addProduct, line, pay, send } from './support/records.js';
import { startServer } from './support/server.js';

const TODAY = '2027-06-15';
const server = await startServer({ now: `${TODAY}T12:00:00Z` });

const report = (caller, path, params) => caller.get(`/reports/${path}?${new URLSearchParams(params)}`);
const valuesOf = (rows, ...names) => rows.map((row) => names.map((name) => row[name]));
const returnOf = async (owner, invoice, qty, issueDate) =>
  send(
    owner,
    await owner.post(`/documents/${invoice.id}/return`, { lines: [{ lineId: invoice.lines[0].id, qty }], issueDate }),
  );

test('one job from start to finish gives the period’s figures', async () => {
  const owner = await server.newOwner({ currency: 'EUR' });
  await owner.post('/warehouses', { name: 'Main' });
  const { id: itemId } = await addProduct(owner, { cost: 6000 });
  await pay(owner, await addIssued(owner, [line(10, 6000, 20, { itemId })], { type: 'purchaseInvoice' }), 72_000);
  const proposal = await addIssued(owner, [line(10, 10_000, 20, { itemId }), line(20, 5000, 20)], { type: 'proposal' });
  await owner.post(`/documents/${proposal.id}/accept`);
  await pay(owner, await send(owner, await owner.post(`/documents/${proposal.id}/deposit`, { percent: 30 })), 72_000);
  const invoice = await send(owner, await owner.post(`/documents/${proposal.id}/convert`));
  await pay(owner, invoice, 100_000);
  await returnOf(owner, invoice, 2);
  await pay(owner, invoice, 44_000);

  assert.deepEqual(await report(owner, 'revenue'), { total: 180_000, rows: [{ month: '2027-06', amount: 180_000 }] });
  const totals = {
    expenses: 60_000,
    collected: 216_000,
    'stock-value': 12_000,
    'sales-by-client': 180_000,
    receivables: 0,
  };
  for (const [path, total] of Object.entries(totals)) assert.equal((await report(owner, path)).total, total, path);
  assert.equal((await report(owner, 'tax')).due, 24_000);
  assert.equal(sumOf((await report(owner, 'collections')).items, 'amount'), 216_000);
  assert.deepEqual(valuesOf((await report(owner, 'sales-by-item')).rows, 'itemId', 'qty', 'amount'), [
    [null, null, 100_000],
    [itemId, 8, 80_000],
  ]);
  assert.deepEqual(await verify(server.app.services.database), []);
});

test('tax follows the lines, and drafts and void documents never count', async () => {
  const owner = await server.newOwner();
  await addIssued(owner, [line(4, 2500, 21), line(1, -1500, 21)]);
  await addDraft(owner, [line(1, 999, 21)]);
  await owner.post(`/documents/${(await addIssued(owner, [line(1, 777, 5.5)])).id}/void`);
  const figures = { sales: 8500, salesTax: 1785, purchases: 0, purchasesTax: 0, expensedTax: 0, due: 1785 };
  const tax = { taxRate: 21, name: '', category: 'standard', taxKey: ':21:standard' };
  assert.deepEqual(await report(owner, 'tax'), { ...figures, basis: 'invoice', rows: [{ ...tax, ...figures }] });
  assert.deepEqual(valuesOf((await report(owner, 'sales-by-client')).rows, 'invoices', 'amount'), [[1, 8500]]);
});

test('in any period, sales by item, by client and by rate add up to revenue and to the documents behind them', async () => {
  const owner = await server.newOwner();
  const { id: itemId } = await addProduct(owner, { kind: 'service' });
  const dates = ['2027-01-01', '2027-01-31', '2027-02-01', '2027-02-14', '2027-02-28', '2027-03-01', '2027-04-30'];
  for (const [at, issueDate] of dates.entries()) {
    const invoice = await addIssued(owner, [line(1.1, 1000 * 2 ** at, 7, { itemId }), line(1, at, 19)], { issueDate });
    if (at === 1) await returnOf(owner, invoice, 0.3, '2027-03-01');
  }
  const ends = ['', ...dates];
  for (const [from, to] of ends.flatMap((from) => ends.filter((to) => !to || from <= to).map((to) => [from, to]))) {
    const read = (path) => report(owner, path, { from, to });
    const { items } = await owner.get(`/reports/documents?booked=sales&from=${from}&to=${to}`);
    const expected = items.reduce((sum, it) => sum + (it.type === 'salesReturn' ? -it.subtotal : it.subtotal), 0);
    const found = [(await read('revenue')).total, (await read('tax')).sales];
    for (const path of ['sales-by-item', 'sales-by-client']) found.push(sumOf((await read(path)).rows, 'amount'));
    assert.deepEqual(found, Array(4).fill(expected), `${from} to ${to}`);
  }
  assert.equal((await report(owner, 'sales-by-item')).rows[0].qty, 7.4);
  const counts = { [`itemId=${itemId}`]: 8, 'withoutItem=true': 7, 'taxRate=19': 7, 'taxRate=0': 0 };
  for (const [filter, count] of Object.entries(counts))
    assert.equal((await owner.get(`/reports/documents?booked=sales&${filter}`)).items.length, count, filter);
  const behind = async (filter) =>
    sumOf((await owner.get(`/reports/documents?booked=sales&${filter}`)).items, 'amount');
  const tax = await report(owner, 'tax');
  for (const { taxRate, sales, salesTax } of [tax, ...tax.rows]) {
    const filter = taxRate ? `taxRate=${taxRate}` : '';
    assert.deepEqual([await behind(filter), await behind(`${filter}&ofTax=true`)], [sales, salesTax]);
  }
  for (const row of (await report(owner, 'sales-by-item')).rows)
    assert.equal(await behind(row.itemId ? `itemId=${itemId}` : 'withoutItem=true'), row.amount);
  assert.ok((await owner.refused(400, 'GET', '/reports/revenue?from=2027-02-01&to=2027-01-31')).fields.to);
});

test('ageing puts each edge in its band, and can go back to a past day', async () => {
  const owner = await server.newOwner();
  const { id: partyId } = await addClient(owner);
  const invoices = [];
  for (const [at, days] of [0, 1, 30, 31, 60, 61, 90, 91].entries()) {
    invoices.push(
      await addIssued(owner, [line(1, 2 ** at)], { partyId, issueDate: '2027-01-01', dueDate: addDays(TODAY, -days) }),
    );
  }
  const bands = async (params) =>
    valuesOf(
      [await report(owner, 'receivables', params)],
      'current',
      'days1to30',
      'days31to60',
      'days61to90',
      'over90',
    )[0];
  assert.deepEqual(await bands(), [1, 6, 24, 96, 128]);
  await pay(owner, invoices[7], 28, { date: '2027-06-01' });
  await pay(owner, invoices[7], 100, { date: TODAY });
  assert.deepEqual(await bands(), [1, 6, 24, 96, 0]);
  assert.deepEqual(await bands({ asOf: '2027-06-14' }), [3, 12, 48, 164, 0]);
  assert.equal((await report(owner, 'receivables', { asOf: '2026-12-31' })).count, 0);
});

test('a statement runs from its opening balance to the client’s balance less credit, across pages', async () => {
  const owner = await server.newOwner();
  const { id: partyId } = await addClient(owner, { kind: 'both' });
  const on = (issueDate, amount, rest) => addIssued(owner, [line(2, amount / 2)], { partyId, issueDate, ...rest });
  const [first, second] = [await on('2027-01-10', 1000), await on('2027-02-10', 500)];
  await on('2027-02-11', 9000, { type: 'purchaseInvoice', supplierNumber: 'S-77' });
  await pay(owner, first, 1000, { date: '2027-02-10' });
  await owner.post(`/payments/${(await pay(owner, second, 7)).id}/reverse`);
  await returnOf(owner, first, 1, '2027-03-01');
  await pay(owner, second, 100, { date: '2027-03-02' });
  await owner.post(`/documents/${second.id}/write-off`, { reason: 'Goodwill' });

  const params = { partyId, from: '2027-02-01', limit: 3 };
  const page = await report(owner, 'statement', params);
  const rest = await report(owner, 'statement', { ...params, cursor: page.nextCursor });
  assert.deepEqual(valuesOf([...page.rows, ...rest.rows], 'kind', 'number', 'amount', 'balance'), [
    ['salesInvoice', 'INV-0002', 500, 1500],
    ['payment', 'INV-0001', -1000, 500],
    ['return', 'CN-0001', -500, 0],
    ['payment', 'INV-0002', -100, -100],
    ['writeOff', 'INV-0002', -400, -500],
  ]);
  const { balance, credit } = await owner.get(`/clients/${partyId}`);
  assert.deepEqual([page.opening, page.closing, rest.nextCursor], [1000, balance - credit, null]);
  const bills = await report(owner, 'statement', { partyId, side: 'purchases' });
  assert.deepEqual([bills.closing, bills.rows[0].number], [9000, 'BILL-0001 / S-77']);
  for (const [period, wanted] of [
    [{ from: '2027-02-10', to: '2027-03-01' }, [1000, 3, 0]],
    [{ to: '2027-02-10' }, [0, 3, 500]],
    [{ from: '', to: '' }, [0, 6, -500]],
  ]) {
    const { opening, rows, closing } = await report(owner, 'statement', { partyId, ...period });
    assert.deepEqual([opening, rows.length, closing], wanted);
  }

  const rows = rowsOfCsv(await report(owner, 'statement.csv', params));
  assert.deepEqual(valuesOf([rows[0], rows[3], rows.at(-1)], 'Entry', 'Amount', 'Balance'), [
    ['Opening balance', '', '10.00'],
    ['Credit note', '-5.00', '0.00'],
    ['Closing balance', '', '-5.00'],
  ]);
});

test('a long report pages by amount, and every report is a CSV and a PDF', async () => {
  const owner = await server.newOwner();
  for (const amount of [200, 300, 100]) await addIssued(owner, [line(1, amount)]);
  const first = await report(owner, 'sales-by-client', { limit: 2 });
  const second = await report(owner, 'sales-by-client', { limit: 2, cursor: first.nextCursor });
  assert.deepEqual(valuesOf([...first.rows, ...second.rows], 'amount').flat(), [300, 200, 100]);
  assert.deepEqual([second.total, second.count, second.nextCursor], [600, 3, null]);
  await owner.refused(400, 'GET', '/reports/sales-by-client?cursor=Wy0xXQ');

  for (const { path, columns } of Object.values(REPORTS)) {
    const file = (extension) => report(owner, `${path}.${extension}`, { partyId: first.rows[0].partyId });
    const named = Object.keys(rowsOfCsv(await file('csv')).at(-1)).filter((label) => !/^\d{4}-\d\d$/.test(label));
    assert.equal(named.length, Object.keys(columns).length, path);
    assert.equal(String((await file('pdf')).subarray(0, 5)), '%PDF-', path);
  }
});

test('a report needs view on all that is behind it, and some need Insights on', async () => {
  const owner = await server.newOwner();
  const { id: partyId } = await addClient(owner);
  const opened = async (caller) => {
    const tried = Object.values(REPORTS).map(async ({ path }) => {
      const { status } = await caller.call('GET', `/reports/${path}?partyId=${partyId}`);
      return status === 200 ? [path] : [];
    });
    return (await Promise.all(tried)).flat().join(' ');
  };
  const buyer = await newStaff(owner, { insights: 'view', purchases: 'view', inventory: 'view' });
  assert.equal(await opened(buyer), 'expenses payables stock-value');
  const charts = await buyer.get('/insights/charts');
  assert.deepEqual([charts.revenue, charts.tickets, charts.expenses.rows.length], [null, null, 12]);
  assert.deepEqual((await buyer.get('/insights/calendar')).kinds, ['bills']);
  await buyer.refused(403, 'GET', `/insights/calendar/entries?kind=invoices&date=${TODAY}`);

  await owner.patch('/workspace', { enabledModules: ['accounting', 'crm', 'inventory'] });
  assert.equal(
    await opened(owner),
    'receivables payables sales-by-client sales-by-item tax eu-sales profit-and-loss cash-ahead statement',
  );
});

test('the calendar has what is still open, on its due date', async () => {
  const owner = await server.newOwner();
  const due = (dueDate, type = 'salesInvoice') => addIssued(owner, [line(1, 500)], { type, dueDate });
  await pay(owner, await due('2027-07-01'), 200);
  await pay(owner, await due('2027-07-02'), 500);
  await Promise.all([due('2027-07-31', 'proposal'), due('2027-07-31', 'purchaseInvoice'), due('2027-08-01')]);
  assert.deepEqual((await owner.get('/insights/calendar?month=2027-07')).days, [
    { date: '2027-07-01', invoices: 1 },
    { date: '2027-07-31', bills: 1, proposals: 1 },
  ]);
  const { items } = await owner.get('/insights/calendar/entries?kind=invoices&date=2027-07-01');
  assert.deepEqual(valuesOf(items, 'number', 'name', 'amount'), [['INV-0001', 'Harbour Tools', 300]]);
  await owner.refused(400, 'GET', '/insights/calendar?month=2027-13');
});

test('an imported invoice is owed, but is no revenue, tax or sale', async () => {
  const owner = await server.newOwner();
  const { id, partyId } = await addDraft(owner, [line(1, 1000, 20)]);
  await server.app.services.database.transaction(owner.workspace.id, (db) =>
    db.updateTable('documents').set({ imported: true }).where('id', '=', id).execute(),
  );
  await send(owner, { id });
  assert.equal((await report(owner, 'receivables')).total, 1200);
  assert.equal((await report(owner, 'statement', { partyId })).closing, 1200);
  for (const path of ['revenue', 'tax', 'sales-by-client', 'sales-by-item'])
    assert.deepEqual((await report(owner, path)).rows, [], path);
});
