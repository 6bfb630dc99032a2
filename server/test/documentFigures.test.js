import assert from 'node:assert/strict';
import { test } from 'node:test';
import { verify } from '#server/verify/verify.js';
import { importFile } from './support/imports.js';
import { act } from './support/proposals.js';
import { addClient, addDraft, addIssued, addProduct, line, pay, reread, send, stockOf } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer({ now: '2026-06-15T10:00:00Z' });
const assertClean = async () => assert.deepEqual(await verify(server.app.services.database), []);

async function addImported(owner) {
  await importFile(owner, 'invoices', ['Number,Customer,Date,Balance', 'OLD-1,Harbour Tools,2026-06-01,1190.00']);
  return (await owner.get('/documents')).items[0];
}

async function booksOf(owner, { partyId }) {
  const { sales, salesTax } = await owner.get('/reports/tax');
  const { revenue, balance } = await owner.get(`/clients/${partyId}`);
  return { sales, salesTax, revenue, balance };
}

test('a corrected copy of an imported invoice counts toward revenue and tax', async () => {
  const owner = await server.newOwner();
  const imported = await addImported(owner);
  assert.equal((await act(owner, imported, 'duplicate')).imported, false);
  const copy = await act(owner, imported, 'correct');
  await owner.patch(`/documents/${copy.id}`, { lines: [line(1, 500_000, 19)] });
  assert.equal((await send(owner, copy)).imported, false);
  assert.deepEqual(await booksOf(owner, copy), {
    sales: 500_000,
    salesTax: 95_000,
    revenue: 500_000,
    balance: 595_000,
  });
  await assertClean();
});

test('crediting an imported invoice lowers the debt and leaves revenue alone', async () => {
  const owner = await server.newOwner();
  const imported = await addImported(owner);
  const discarded = await act(owner, await act(owner, imported, 'return', {}), 'void');
  await owner.refused(409, 'POST', `/documents/${discarded.id}/share-link`);
  const creditNote = await send(owner, await act(owner, imported, 'return', {}));
  assert.deepEqual(await booksOf(owner, imported), { sales: 0, salesTax: 0, revenue: 0, balance: 0 });
  await act(owner, creditNote, 'void');
  assert.deepEqual(await booksOf(owner, imported), { sales: 0, salesTax: 0, revenue: 0, balance: 119_000 });
  await assertClean();
});

test('a void invoice has no balance, and takes its draft credit notes with it', async () => {
  const owner = await server.newOwner();
  const invoice = await addIssued(owner, [line(2, 5000)]);
  const creditNote = await act(owner, invoice, 'return', {});
  const { total, balance } = await act(owner, invoice, 'void');
  assert.deepEqual({ total, balance }, { total: 10_000, balance: 0 });
  const { items } = await owner.get('/documents');
  assert.deepEqual(
    items.map((it) => [it.number, it.status, it.balance]),
    [creditNote, invoice].map(({ number }) => [number, 'void', 0]),
  );
  await assertClean();
});

test('a sale from before the first warehouse moves no stock when corrected, returned or voided', async () => {
  const owner = await server.newOwner();
  const product = await addProduct(owner);
  const sell = () => addIssued(owner, [line(3, 1000, 0, { itemId: product.id })]);
  const [corrected, voided] = [await sell(), await sell()];
  await owner.post('/warehouses', { name: 'Main' });

  const draft = await act(owner, corrected, 'correct');
  assert.equal((await owner.get(`/documents/${draft.id}`)).leavesStock, true);
  const copy = await send(owner, draft);
  const secondCopy = await send(owner, await act(owner, copy, 'correct'));
  assert.equal(await stockOf(owner, product), 0);
  await send(owner, await act(owner, secondCopy, 'return', {}));
  await act(owner, voided, 'void');
  assert.equal(await stockOf(owner, product), 0);

  const newSale = await send(owner, await act(owner, voided, 'duplicate'));
  const counted = await act(owner, newSale, 'correct');
  assert.equal(counted.leavesStock, false);
  await send(owner, counted);
  assert.equal(await stockOf(owner, product), -3);
});

test('a supplier’s number is a repeat in any letter case, but not as a part of another', async () => {
  const owner = await server.newOwner();
  const { id: partyId } = await addClient(owner, { kind: 'supplier' });
  const warningsFor = async (supplierNumber, price) =>
    (await addDraft(owner, [line(1, price)], { type: 'purchaseInvoice', partyId, supplierNumber })).warnings ?? [];
  await warningsFor('Rä-100', 1);
  assert.deepEqual(await warningsFor('rä-10', 2), []);
  assert.match((await warningsFor('RÄ-100', 3))[0].message, /Rä-100 is already entered as BILL-0001/);
});

test('an invoice keeps its write-off apart, until it is undone', async () => {
  const owner = await server.newOwner();
  const [invoice, paid] = [await addIssued(owner, [line(1, 100_000)]), await addIssued(owner, [line(1, 500)])];
  await pay(owner, paid, 500);
  await pay(owner, invoice, 10_000);
  const { status, creditedAmount, writtenOff } = await act(owner, invoice, 'write-off', { reason: 'Gone' });
  assert.deepEqual([status, creditedAmount, writtenOff], ['paid', 90_000, 90_000]);
  const listed = async (query) => (await owner.get(`/documents?${query}`)).items.map(({ number }) => number);
  assert.deepEqual(await listed('status=paid&writtenOff=false'), [paid.number]);
  assert.deepEqual(await listed('writtenOff=true'), [invoice.number]);
  await assertClean();
  await act(owner, invoice, 'undo-write-off');
  assert.equal((await reread(owner, invoice)).writtenOff, 0);
});

test('verify finds a wrong figure on either side of a page’s edge, and only there', async () => {
  const large = await startServer();
  const rows = Array.from({ length: 1002 }, (_, at) => `A-${at},Firm,2020-03-01,50.00`);
  await importFile(await large.newOwner(), 'invoices', ['Number,Client,Date,Balance', ...rows]);
  const { database } = large.app.services;
  const all = await large.db.selectFrom('documents').select('id').orderBy('id').execute();
  const ids = [0, 999, 1000, 1001].map((at) => all[at].id);
  await database.transaction('test', (db) =>
    db.updateTable('documents').set({ writtenOff: 1 }).where('id', 'in', ids).execute(),
  );
  const found = await verify(database);
  assert.deepEqual(
    found.map(({ key, column }) => [key.id, column]).sort(),
    ids.map((id) => [id, 'writtenOff']),
  );
});
