import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileForm } from './support/caller.js';
import { addIssued, addProduct, creditNote, line, send, stockOf } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer();

async function shop(details) {
  const owner = await server.newOwner();
  const warehouse = await owner.post('/warehouses', { name: 'Shop' });
  const item = await addProduct(owner, { name: 'Rope', cost: 100, reorderLevel: 5, ...details });
  const change = (qty) => ({ itemId: item.id, warehouseId: warehouse.id, qty, reason: 'Count' });
  const sell = (qty) => addIssued(owner, [line(qty, 400, 0, { itemId: item.id })]);
  const count = (counted) => owner.patch(`/items/${item.id}`, { counted });
  return { owner, warehouse, item, change, sell, count };
}

test('a product that is not counted takes any quantity, and is in no stock figure', async () => {
  const { owner, warehouse, item, change, sell } = await shop({ counted: false });
  const van = await owner.post('/warehouses', { name: 'Van' });
  const invoice = await sell(2.5);
  assert.deepEqual([invoice.total, invoice.warnings], [1000, undefined]);
  assert.equal((await creditNote(owner, invoice, 0.25)).total, 100);

  assert.deepEqual((await owner.get('/stock-movements')).items, []);
  assert.equal((await owner.get('/dashboard')).lowStockCount, 0);
  assert.deepEqual((await owner.get('/items?counted=true')).items, []);
  assert.equal((await owner.post('/assistant', { question: 'which products are out of stock' })).result.count, 0);
  assert.equal((await owner.refused(409, 'POST', '/stock-adjustments', change(1))).code, 'notCounted');
  const transfer = { itemId: item.id, fromId: warehouse.id, toId: van.id, qty: 1 };
  assert.equal((await owner.refused(409, 'POST', '/stock-transfers', transfer)).code, 'notCounted');
});

test('counting stops only at no stock, and then no void or return brings any back', async () => {
  const { owner, item, change, sell, count } = await shop();
  await owner.post('/stock-adjustments', change(7));
  const [voided, returned] = [await sell(2), await sell(3)];
  assert.ok((await owner.refused(409, 'PATCH', `/items/${item.id}`, { counted: false })).fields.counted);

  await owner.post('/stock-adjustments', change(-2));
  await count(false);
  await owner.post(`/documents/${voided.id}/void`);
  await creditNote(owner, returned, 1);
  assert.equal(await stockOf(owner, item), 0);
  assert.deepEqual((await owner.get('/stock-levels')).items, []);
  assert.equal((await owner.get('/dashboard')).lowStockCount, 0);
});

test('once counting starts, earlier sales stay out of the stock however they are put right', async () => {
  const { owner, item, change, sell, count } = await shop({ counted: false });
  const bolt = line(1, 10, 0, { itemId: (await addProduct(owner, { name: 'Bolt' })).id });
  const sellBoth = (qty) => addIssued(owner, [line(qty, 400, 0, { itemId: item.id }), bolt]);
  const [returned, corrected] = [await sellBoth(2.5), await sellBoth(3)];
  await count(true);
  await owner.post('/stock-adjustments', change(10));

  await creditNote(owner, returned, 2.5);
  await creditNote(owner, await send(owner, await owner.post(`/documents/${corrected.id}/correct`)), 1);
  assert.equal(await stockOf(owner, item), 10);
  await creditNote(owner, await sell(4), 1);
  assert.equal(await stockOf(owner, item), 7);
});

test('an import keeps which products are counted', async () => {
  const owner = await server.newOwner();
  const csv = 'Name,Price,Stock,Counted in stock\nRope,4.00,9,No\nBolt,0.10,3,Yes\n';
  await owner.post('/imports/items', fileForm(csv, 'items.csv'));
  const { items } = await owner.get('/items');
  assert.deepEqual(
    items.map(({ name, counted, stock }) => [name, counted, stock]),
    [
      ['Bolt', true, 3],
      ['Rope', false, 0],
    ],
  );
});
