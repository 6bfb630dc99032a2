import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newStaff, signedIn } from './support/caller.js';
import { addClient, addDraft, addIssued, line, pay, send } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer();
const openSteps = async (caller) => (await caller.get('/first-steps')).steps.filter(({ done }) => !done);
const openNames = async (caller) => (await openSteps(caller)).map(({ name }) => name);

test('the steps follow the records, lead to the invoice at hand, and end with its payment', async () => {
  const owner = await server.newOwner();
  await addClient(owner, { kind: 'supplier' });
  assert.deepEqual(await openNames(owner), ['firm', 'tax', 'payWay', 'mail', 'client', 'invoice', 'payment']);
  await owner.post('/tax-rates', { name: 'VAT', rate: 20 });
  await owner.patch('/workspace', { address: '1 Quay Street', paymentInstructions: 'Cash' });
  const draft = await addDraft(owner, [line(1, 1000)]);
  assert.deepEqual((await openSteps(owner))[1], { name: 'invoice', done: false, documentId: draft.id });
  await send(owner, draft);
  assert.deepEqual(await openSteps(owner), [
    { name: 'mail', done: false },
    { name: 'payment', done: false, documentId: draft.id },
  ]);
  await pay(owner, draft, 400);
  assert.deepEqual(await owner.get('/first-steps'), { steps: [] });
});

test('a US firm that charges tax still has its rate to enter', async () => {
  const owner = await server.newOwner({ country: 'US' });
  assert.ok((await openNames(owner)).includes('tax'));
  await owner.post('/tax-rates', { name: 'Sales tax', rate: 7.25 });
  for (const each of [owner, await server.newOwner({ country: 'US', taxRegistered: false })])
    assert.ok(!(await openNames(each)).includes('tax'));
});

test('a write-off is no payment', async () => {
  const owner = await server.newOwner();
  const { id } = await addIssued(owner, [line(1, 1000)]);
  await owner.post(`/documents/${id}/write-off`, { reason: 'Closed down' });
  assert.ok((await openNames(owner)).includes('payment'));
});

test('each user gets the steps that their role may take, and hides them for themselves, for good', async () => {
  const owner = await server.newOwner();
  const clerk = await newStaff(owner, { invoices: 'view create edit' });
  await owner.call('DELETE', '/first-steps');
  assert.deepEqual(await openNames(await signedIn(server.url, owner)), []);
  assert.deepEqual(await openNames(clerk), ['invoice', 'payment']);
});
