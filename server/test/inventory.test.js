import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newStaff } from './support/caller.js';
import { addDraft, addIssued, addProduct, line, send, stockOf } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer();

// Ten of one product in W1, and an empty W2.
async function stocked() {
  const owner = await server.newOwner();
  const item = await addProduct(owner);
  const [from, to] = [await owner.post('/warehouses', { name: 'W1' }), await owner.post('/warehouses', { name: 'W2' })];
  await owner.post('/stock-adjustments', { itemId: item.id, warehouseId: from.id, qty: 10, reason: 'Opening' });
  const transferOf = (qty, rest) => ({ itemId: item.id, fromId: from.id, toId: to.id, qty, ...rest });
  async function levels() {
    const { items } = await owner.get(`/stock-levels?itemId=${item.id}`);
    return Object.fromEntries(items.map(({ warehouseName, quantity }) => [warehouseName, quantity]));
  }
  return { owner, item, from, to, transferOf, levels };
}

test('a transfer moves stock, and refuses too much, nothing, or the same warehouse', async () => {
  const { owner, item, from, transferOf, levels } = await stocked();
  assert.equal((await owner.post('/stock-transfers', transferOf(4))).status, 'done');
  const refusal = async (status, input) => (await owner.refused(status, 'POST', '/stock-transfers', input)).fields;
  assert.deepEqual(await refusal(409, transferOf(7)), { qty: 'W1 has only 6 in stock.' });
  for (const qty of [0, -1, 1.5]) assert.ok((await refusal(400, transferOf(qty))).qty);
  assert.ok((await refusal(400, transferOf(1, { toId: from.id }))).toId);
  assert.deepEqual([await levels(), await stockOf(owner, item)], [{ W1: 6, W2: 4 }, 10]);
  const [{ itemName, fromName, toName, qty }] = (await owner.get('/stock-transfers?q=valve')).items;
  assert.deepEqual([itemName, fromName, toName, qty], ['Valve', 'W1', 'W2', 4]);
});

test('transfers at once cannot overdraw', async () => {
  const { owner, transferOf, levels } = await stocked();
  const answers = await Promise.all([7, 7, 7].map((qty) => owner.call('POST', '/stock-transfers', transferOf(qty))));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409, 409]);
  assert.deepEqual(await levels(), { W1: 3, W2: 7 });
});

test('no stock is ever left in an archived warehouse', async () => {
  const { owner, item, from, levels } = await stocked();
  const path = `/warehouses/${from.id}`;
  assert.equal((await owner.refused(409, 'DELETE', path)).code, 'warehouseHoldsStock');
  await owner.refused(409, 'PATCH', path, { archived: true });

  const selling = (qty) => [[line(qty, 100, 0, { itemId: item.id })], { warehouseId: from.id }];
  const [sale, later] = [await addIssued(owner, ...selling(10)), await addDraft(owner, ...selling(1))];
  await owner.remove(path);
  await send(owner, later);
  assert.deepEqual(await levels(), { W2: -1 });

  await owner.post(`/documents/${sale.id}/void`);
  assert.deepEqual([(await owner.get(path)).archived, await levels()], [false, { W1: 10, W2: -1 }]);
});

test('movements name a document only to those who may view it', async () => {
  const { owner, item, from } = await stocked();
  await addIssued(owner, [line(3, 100, 0, { itemId: item.id })], { warehouseId: from.id });
  const seenBy = async (caller) =>
    (await caller.get(`/stock-movements?warehouseId=${from.id}`)).items.map((it) => [it.qty, it.documentNumber]);
  assert.deepEqual(await seenBy(owner), [
    [-3, 'INV-0001'],
    [10, null],
  ]);
  assert.deepEqual(await seenBy(await newStaff(owner, { inventory: 'view' })), [
    [-3, null],
    [10, null],
  ]);
});

test('a warehouse lists its stock by item name, page by page', async () => {
  const { owner, from } = await stocked();
  for (const name of ['Zinc', 'Äxte', 'Bolt']) {
    const { id: itemId } = await addProduct(owner, { name });
    await owner.post('/stock-adjustments', { itemId, warehouseId: from.id, qty: 1, reason: 'Opening' });
  }
  const path = `/stock-levels?warehouseId=${from.id}&limit=3`;
  const first = await owner.get(path);
  const second = await owner.get(`${path}&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ itemName }) => itemName),
    ['Äxte', 'Bolt', 'Valve', 'Zinc'],
  );
});

test('an item is found by its whole SKU, in any case', async () => {
  const owner = await server.newOwner();
  const { id } = await addProduct(owner, { sku: 'V-1' });
  await addProduct(owner, { sku: 'V-10' });
  assert.deepEqual(
    (await owner.get('/items?sku=v-1')).items.map((item) => item.id),
    [id],
  );
});

test('a service can become a product only until it is on an issued document', async () => {
  const owner = await server.newOwner();
  const { id } = await addProduct(owner, { kind: 'service' });
  for (const kind of ['product', 'service']) assert.equal((await owner.patch(`/items/${id}`, { kind })).kind, kind);
  await addIssued(owner, [line(1.5, 1000, 0, { itemId: id })]);
  assert.equal((await owner.refused(409, 'PATCH', `/items/${id}`, { kind: 'product' })).code, 'serviceInUse');
});

async function twoInStock() {
  const owner = await server.newOwner();
  const [{ id: itemId }, { id: warehouseId }] = [
    await addProduct(owner),
    await owner.post('/warehouses', { name: 'W' }),
  ];
  await owner.post('/stock-adjustments', { itemId, warehouseId, qty: 2, reason: 'Opening' });
  return { owner, itemId, warehouseId };
}

test('a product with stock is never archived', async () => {
  const { owner, itemId } = await twoInStock();
  assert.equal((await owner.refused(409, 'DELETE', `/items/${itemId}`)).code, 'itemHoldsStock');
  await owner.refused(409, 'PATCH', `/items/${itemId}`, { archived: true });
  const sale = await addIssued(owner, [line(2, 1000, 0, { itemId })]);
  await owner.remove(`/items/${itemId}`);
  assert.equal((await owner.get('/items')).items.length, 0);
  await owner.post(`/documents/${sale.id}/void`);
  assert.equal((await owner.get('/items')).items[0].stock, 2);
});

for (const path of ['/warehouses', '/bank-accounts']) {
  test(`${path} in use do not share a name`, async () => {
    const owner = await server.newOwner();
    const [main, other] = [await owner.post(path, { name: 'Main' }), await owner.post(path, { name: 'Other' })];
    assert.ok((await owner.refused(409, 'POST', path, { name: 'MAIN' })).fields.name);
    await owner.refused(409, 'PATCH', `${path}/${other.id}`, { name: 'main' });
    await owner.patch(`${path}/${main.id}`, { name: 'main' });
    await owner.patch(`${path}/${main.id}`, { archived: true });
    await owner.patch(`${path}/${other.id}`, { name: 'Main' });
    await owner.refused(409, 'PATCH', `${path}/${main.id}`, { archived: false });
  });
}

test('a warehouse that a void brings back gives way to one that has taken its name', async () => {
  const { owner, itemId, warehouseId } = await twoInStock();
  const sale = await addIssued(owner, [line(2, 1000, 0, { itemId })]);
  await owner.remove(`/warehouses/${warehouseId}`);
  await owner.post('/warehouses', { name: 'W' });
  await owner.post(`/documents/${sale.id}/void`);
  assert.equal((await owner.get(`/warehouses/${warehouseId}`)).name, 'W (2)');
});
