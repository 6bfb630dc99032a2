import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addClient, addDraft, addIssued, addProduct, line, pay, reread, send } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer();

test('one saved tax rate is the default', async () => {
  const owner = await server.newOwner();
  const standard = await owner.post('/tax-rates', { name: 'Standard', rate: 20, isDefault: true });
  await owner.post('/tax-rates', { name: 'Reduced', rate: 5.5, isDefault: true });
  const defaults = async () => (await owner.get('/tax-rates')).items.filter((it) => it.isDefault).map((it) => it.rate);
  assert.deepEqual(await defaults(), [5.5]);
  await owner.patch(`/tax-rates/${standard.id}`, { isDefault: true });
  assert.deepEqual(await defaults(), [20]);
});

test('a prefix changes and a counter rises, but never falls', async () => {
  const owner = await server.newOwner();
  const path = '/numbering/salesInvoice';
  assert.equal((await owner.patch(path, { prefix: '2027/', nextSerial: 120 })).nextNumber, '2027/0120');
  assert.equal((await addDraft(owner, [line(1, 100)])).number, '2027/0120');
  assert.ok((await owner.refused(409, 'PATCH', path, { prefix: 'INV-', nextSerial: 120 })).fields.nextSerial);
  assert.ok((await owner.refused(409, 'PATCH', path, { prefix: 'pro-' })).fields.prefix);
  assert.ok((await owner.refused(400, 'PATCH', path, { prefix: 'A\nB' })).fields.prefix);
  assert.equal((await owner.patch(path, { prefix: 'INV-' })).nextNumber, 'INV-0121');
});

test('a return never turns a write-off into credit', async () => {
  const owner = await server.newOwner();
  const invoice = await addIssued(owner, [line(2, 1000)]);
  const drafted = await owner.post(`/documents/${invoice.id}/return`);
  await owner.post(`/documents/${invoice.id}/write-off`, { reason: 'Insolvent' });
  assert.equal((await owner.refused(409, 'POST', `/documents/${drafted.id}/send`)).code, 'undoWriteOffFirst');
  await owner.refused(409, 'POST', `/documents/${invoice.id}/return`);
  await owner.post(`/documents/${invoice.id}/undo-write-off`);
  await send(owner, drafted);
  assert.equal((await owner.get(`/clients/${invoice.partyId}`)).credit, 0);
});

test('a return is not dated before its invoice, and takes whole products only', async () => {
  const owner = await server.newOwner();
  const { id: itemId } = await addProduct(owner);
  const invoice = await addIssued(owner, [line(2, 1000, 0, { itemId })], { issueDate: '2090-03-10' });
  const early = { issueDate: '2090-03-09' };
  assert.ok((await owner.refused(400, 'POST', `/documents/${invoice.id}/return`, early)).fields.issueDate);
  const draft = await owner.post(`/documents/${invoice.id}/return`);
  assert.equal(draft.issueDate, '2090-03-10');
  await owner.refused(400, 'PATCH', `/documents/${draft.id}`, early);
  await owner.refused(400, 'PATCH', `/documents/${draft.id}`, { lines: [{ ...draft.lines[0], qty: 0.5 }] });
});

test('a purchase return beyond the balance becomes credit with the supplier', async () => {
  const owner = await server.newOwner();
  const bill = await addIssued(owner, [line(4, 500, 10)], { type: 'purchaseInvoice', supplierNumber: 'A-1' });
  await pay(owner, bill, 2000);
  await send(
    owner,
    await owner.post(`/documents/${bill.id}/return`, { lines: [{ lineId: bill.lines[0].id, qty: 1 }] }),
  );
  assert.equal((await reread(owner, bill)).status, 'paid');
  assert.equal((await owner.get(`/clients/${bill.partyId}`)).supplierCredit, 350);

  const again = await addDraft(owner, [line(1, 1)], {
    type: 'purchaseInvoice',
    partyId: bill.partyId,
    supplierNumber: 'A-1',
  });
  assert.match((await owner.get(`/documents/${again.id}/send-check`)).warnings[0].message, /A-1.*BILL-0001/);
});

test('the editor is offered the latest parties and items, but none that is archived', async () => {
  const owner = await server.newOwner();
  for (const name of ['First', 'Second', 'Third']) {
    const [party, item] = [await addClient(owner, { name }), await addProduct(owner, { name })];
    await addDraft(owner, [line(1, 100, 0, { itemId: item.id }), line(1, 5)], { partyId: party.id });
    if (name === 'Second') await Promise.all([owner.remove(`/clients/${party.id}`), owner.remove(`/items/${item.id}`)]);
  }
  const { parties, items } = await owner.get('/pickers/recent?type=salesInvoice');
  assert.deepEqual(
    [...parties, ...items].map(({ name }) => name),
    ['Third', 'First', 'Third', 'First'],
  );
  assert.deepEqual(await owner.get('/pickers/recent?type=proposal'), { parties: [], items: [] });
});
