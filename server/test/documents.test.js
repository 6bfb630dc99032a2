import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addClient, addDraft, addIssued, addProduct, line, pay, reread, send, stockOf } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer();
const times = (count, make) => Promise.all(Array.from({ length: count }, make));

test('the server works out totals and ignores those sent to it', async () => {
  const draft = await addDraft(await server.newOwner(), [line(2, 1000, 10)], { total: 1, status: 'paid' });
  assert.deepEqual([draft.number, draft.status, draft.total, draft.balance], ['INV-0001', 'draft', 2200, 2200]);
});

test('payments move an invoice to paid, and one more is rejected', async () => {
  const owner = await server.newOwner();
  const invoice = await addIssued(owner, [line(2, 1000, 10)]);
  await pay(owner, invoice, 1000);
  assert.equal((await reread(owner, invoice)).status, 'partiallyPaid');
  const figures = { revenueThisMonth: 2000, unpaidTotal: 1200, lowStockCount: 0, openTickets: 0 };
  assert.deepEqual(await owner.get('/dashboard'), figures);
  const last = await pay(owner, invoice, 1200);
  assert.equal((await reread(owner, invoice)).status, 'paid');
  const error = await owner.refused(409, 'POST', `/documents/${invoice.id}/payments`, { amount: 1, method: 'cash' });
  assert.equal(error.code, 'overpayment');

  await owner.post(`/payments/${last.id}/reverse`);
  await owner.refused(409, 'POST', `/payments/${last.id}/reverse`);
  assert.equal((await owner.get(`/clients/${invoice.partyId}`)).balance, 1200);
});

test('of two full payments at once, one is rejected', async () => {
  const owner = await server.newOwner();
  const { id } = await addIssued(owner, [line(1, 4250, 19)]);
  const answers = await times(2, () =>
    owner.call('POST', `/documents/${id}/payments`, { amount: 5058, method: 'cash' }),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409]);
});

test('numbers are consecutive under load, and never reused', async () => {
  const owner = await server.newOwner();
  const { id: partyId } = await addClient(owner);
  const saveAtOnce = async (count) =>
    (await times(count, () => addDraft(owner, [line(1, 100)], { partyId }))).sort((a, b) =>
      a.number.localeCompare(b.number),
    );
  const drafts = await saveAtOnce(20);
  assert.deepEqual(
    drafts.map(({ number }) => Number(number.slice(4))),
    Array.from({ length: 20 }, (_, index) => index + 1),
  );

  await owner.post(`/documents/${drafts[18].id}/void`);
  await owner.remove(`/documents/${drafts[19].id}`);
  await owner.refused(400, 'POST', '/documents', { type: 'salesInvoice', partyId, lines: [line(1, -1)] });
  assert.deepEqual(
    (await saveAtOnce(2)).map(({ number }) => number),
    ['INV-0021', 'INV-0022'],
  );
});

test('a repeated save or payment changes nothing', async () => {
  const owner = await server.newOwner();
  const body = { type: 'salesInvoice', partyId: (await addClient(owner)).id, lines: [line(1, 5000)] };
  const [first, second] = await times(2, () => owner.post('/documents', body, { 'Idempotency-Key': 'save' }));
  assert.deepEqual(second, first);
  await send(owner, first);
  await times(2, () =>
    owner.post(`/documents/${first.id}/payments`, { amount: 100, method: 'cash' }, { 'Idempotency-Key': 'pay' }),
  );
  assert.deepEqual(
    (await owner.get('/documents')).items.map(({ paidAmount }) => paidAmount),
    [100],
  );
});

test('a twin of a live document warns, and still saves', async () => {
  const owner = await server.newOwner();
  const original = await addDraft(owner, [line(1, 100)]);
  const copy = await owner.post(`/documents/${original.id}/duplicate`);
  assert.deepEqual(
    [original.warnings, copy.number, copy.warnings[0].code],
    [undefined, 'INV-0002', 'duplicateDocument'],
  );
});

test('an invoice made late on the last evening counts in that month', async () => {
  const evening = await startServer({ now: '2027-02-01T04:30:00Z' });
  const owner = await evening.newOwner({ timeZone: 'America/New_York' });
  assert.equal((await addIssued(owner, [line(1, 700)])).issueDate, '2027-01-31');
  assert.equal((await owner.get('/dashboard')).revenueThisMonth, 700);
});

test('an issued document keeps its parties and refuses edits; a stale edit of a draft conflicts', async () => {
  const owner = await server.newOwner();
  const draft = await addDraft(owner, [line(1, 100)]);
  const path = `/documents/${draft.id}`;
  assert.equal((await owner.patch(path, { version: 1, lines: [line(2, 100)] })).total, 200);
  assert.equal((await owner.refused(409, 'PATCH', path, { version: 1, notes: 'late' })).code, 'staleVersion');
  await send(owner, draft);
  await owner.patch(`/clients/${draft.partyId}`, { name: 'Renamed' });
  assert.equal((await reread(owner, draft)).parties.party.name, 'Harbour Tools');
  await owner.refused(409, 'PATCH', path, { notes: 'late' });
  await owner.refused(409, 'DELETE', path);
});

test('a return lowers the balance, never exceeds the sale, and can be voided', async () => {
  const owner = await server.newOwner();
  const invoice = await addIssued(owner, [line(5, 1200, 20)]);
  const returning = (qty) =>
    owner.post(`/documents/${invoice.id}/return`, { lines: [{ lineId: invoice.lines[0].id, qty }] });
  const [two, four] = [await returning(2), await returning(4)];
  assert.deepEqual([two.number, two.subtotal, two.taxTotal, two.total], ['CN-0001', 2400, 480, 2880]);
  await send(owner, two);
  assert.equal((await reread(owner, invoice)).balance, 4320);
  await owner.refused(409, 'POST', `/documents/${four.id}/send`);
  await owner.refused(409, 'POST', `/documents/${invoice.id}/void`);

  await owner.post(`/documents/${two.id}/void`);
  await pay(owner, invoice, 7000);
  await send(owner, four);
  const { balance, credit, revenue } = await owner.get(`/clients/${invoice.partyId}`);
  assert.deepEqual({ balance, credit, revenue }, { balance: 0, credit: 5560, revenue: 1200 });
});

test('a duplicate is dated today, and keeps the original’s terms', async () => {
  const owner = await server.newOwner();
  const { id } = await addIssued(owner, [line(1, 900)], { issueDate: '2020-06-01', dueDate: '2020-06-08' });
  const { issueDate, dueDate } = await owner.post(`/documents/${id}/duplicate`);
  assert.notEqual(issueDate, '2020-06-01');
  assert.equal(Date.parse(dueDate) - Date.parse(issueDate), 7 * 86_400_000);
});

test('a write-off closes the balance and leaves revenue', async () => {
  const owner = await server.newOwner();
  const { id } = await addIssued(owner, [line(1, 900)]);
  assert.equal((await owner.post(`/documents/${id}/write-off`, { reason: 'Insolvent' })).status, 'paid');
  const { revenueThisMonth, unpaidTotal } = await owner.get('/dashboard');
  assert.deepEqual([revenueThisMonth, unpaidTotal], [900, 0]);
  assert.equal((await owner.post(`/documents/${id}/undo-write-off`)).balance, 900);
});

test('a write-off can be dated into the period that is being closed', async () => {
  const owner = await server.newOwner();
  const { id } = await addIssued(owner, [line(1, 900)], { issueDate: '2020-06-01' });
  const [path, on] = [`/documents/${id}/write-off`, (date) => ({ reason: 'Insolvent', date })];
  for (const date of ['2020-05-31', '2999-01-01'])
    assert.ok((await owner.refused(400, 'POST', path, on(date))).fields.date);
  await owner.post(path, on('2020-12-31'));
  const owedOn = async (day) => (await owner.get(`/reports/receivables?asOf=${day}`)).total;
  assert.deepEqual([await owedOn('2020-12-30'), await owedOn('2020-12-31')], [900, 0]);
});

test('stock moves once, at sending, and back at voiding', async () => {
  const owner = await server.newOwner();
  const [item, warehouse] = [await addProduct(owner), await owner.post('/warehouses', { name: 'Main' })];
  await owner.post('/stock-adjustments', { itemId: item.id, warehouseId: warehouse.id, qty: 4, reason: 'Opening' });
  const bill = await addDraft(owner, [line(6, 500, 0, { itemId: item.id })], { type: 'purchaseInvoice' });
  await times(2, () => owner.patch(`/documents/${bill.id}`, { lines: bill.lines }));
  await times(2, () => owner.call('POST', `/documents/${bill.id}/send`));
  assert.equal(await stockOf(owner, item), 10);

  const sale = await addIssued(owner, [line(12, 1000, 0, { itemId: item.id })]);
  assert.deepEqual([sale.warnings[0].code, await stockOf(owner, item)], ['stockShortage', -2]);
  const corrected = await owner.post(`/documents/${sale.id}/correct`);
  assert.deepEqual([corrected.status, corrected.sourceDocId, await stockOf(owner, item)], ['draft', sale.id, 10]);

  await owner.post('/warehouses', { name: 'Van' });
  const unplaced = await addDraft(owner, [line(1, 1000, 0, { itemId: item.id })]);
  assert.equal((await owner.refused(409, 'POST', `/documents/${unplaced.id}/send`)).code, 'warehouseRequired');
});

test('bad input names its field', async () => {
  const owner = await server.newOwner();
  const lines = [line('1 0', 1e300), line(1.00001, 10.5, 101)];
  const error = await owner.refused(400, 'POST', '/documents', {
    type: 'salesInvoice',
    issueDate: '2027-02-30',
    lines,
  });
  const named = [
    'issueDate',
    'lines[0].qty',
    'lines[0].unitPrice',
    'lines[1].qty',
    'lines[1].taxRate',
    'lines[1].unitPrice',
    'partyId',
  ];
  assert.deepEqual(Object.keys(error.fields).sort(), named);
  assert.equal(error.fields['lines[1].taxRate'], 'Enter 100 or less.');
});

test('a list pages through everything once, and searches without case or accents', async () => {
  const owner = await server.newOwner();
  const { id: partyId } = await addClient(owner, { name: 'Größe & Söhne' });
  await times(5, () => addDraft(owner, [line(1, 100)], { partyId }));
  await addDraft(owner, [line(1, 100)]);
  const first = await owner.get('/documents?q=GROSSE%20sohne&limit=3');
  const second = await owner.get(`/documents?q=GROSSE%20sohne&limit=3&cursor=${first.nextCursor}`);
  assert.deepEqual([new Set([...first.items, ...second.items].map(({ id }) => id)).size, second.nextCursor], [5, null]);
  assert.equal((await owner.get('/documents?q=%25')).items.length, 0);
});

test('a client that a document uses is archived, not deleted', async () => {
  const owner = await server.newOwner();
  const [used, unused] = [(await addDraft(owner, [line(1, 100)])).partyId, (await addClient(owner)).id];
  await owner.remove(`/clients/${used}`);
  await owner.remove(`/clients/${unused}`);
  assert.equal((await owner.get(`/clients/${used}`)).archived, true);
  await owner.refused(404, 'GET', `/clients/${unused}`);
});
