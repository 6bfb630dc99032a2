import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileForm } from './support/caller.js';
import { addIssued, line } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer();
const { database } = server.app.services;
const KEY = { 'Idempotency-Key': 'key' };
const upload = (owner, content, name = 'note.txt') => owner.call('POST', '/uploads', fileForm(content, name), KEY);
const rowsOf = (owner, table) =>
  database.reader.selectFrom(table).selectAll().where('workspaceId', '=', owner.workspace.id).execute();
const stateOfKey = async (owner) => (await owner.get('/idempotency-keys/key')).state;

test('a key stands for one file', async () => {
  const owner = await server.newOwner();
  const first = await upload(owner, 'first');
  assert.deepEqual((await upload(owner, 'first')).body, first.body);
  for (const other of [await upload(owner, 'other'), await upload(owner, 'first', 'renamed.txt')])
    assert.deepEqual([other.status, other.body.error.code], [409, 'idempotencyKeyReused']);
});

test('six uploads at once with one key make one file', async () => {
  const owner = await server.newOwner();
  const answers = await Promise.all(Array.from({ length: 6 }, () => upload(owner, 'same')));
  const [stored, ...others] = await rowsOf(owner, 'uploads');
  assert.deepEqual(others, []);
  for (const { status, body } of answers) assert.deepEqual([status, body.id], [201, stored.id]);
});

test('of refunds at once with one key and different amounts, one is made, and a refusal frees the key', async () => {
  const owner = await server.newOwner();
  const invoice = await addIssued(owner, [line(1, 1000)]);
  const payment = await owner.post(`/documents/${invoice.id}/payments`, { amount: 1000, method: 'cash' });
  const refund = (amount) => owner.call('POST', `/payments/${payment.id}/refunds`, { amount }, KEY);
  assert.equal((await refund(5000)).body.error.code, 'refundTooLarge');

  const answers = await Promise.all([100, 200, 300].map(refund));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409, 409]);
  const made = answers.find(({ status }) => status === 201).body;
  assert.equal((await owner.get(`/documents/${invoice.id}`)).balance, made.amount);
});

test('a key that a dead server held is taken over by the same request only', async () => {
  const owner = await server.newOwner();
  await upload(owner, 'first');
  await database.transaction('test', (db) =>
    db
      .updateTable('idempotencyKeys')
      .set({ answer: null, heldUntil: '2020-01-01T00:00:00.000Z' })
      .where('userId', '=', owner.user.id)
      .execute(),
  );
  assert.equal(await stateOfKey(owner), 'unfinished');
  assert.equal((await upload(owner, 'other')).status, 409);
  assert.equal((await upload(owner, 'first')).body.name, 'note.txt');
  assert.equal(await stateOfKey(owner), 'done');
});

test('a caller can ask what became of their own key', async () => {
  const [owner, stranger] = [await server.newOwner(), await server.newOwner()];
  assert.equal(await stateOfKey(owner), 'unused');
  await owner.post('/clients', { name: 'Harbour' }, KEY);
  assert.deepEqual([await stateOfKey(owner), await stateOfKey(stranger)], ['done', 'unused']);
});

test('an app below the minimum version is refused, and can still read the settings', async () => {
  const owner = await server.newOwner();
  const old = { 'App-Version': '0.9.0' };
  assert.equal((await owner.refused(426, 'POST', '/clients', { name: 'Old' }, old)).code, 'updateRequired');
  assert.equal((await owner.call('GET', '/settings', undefined, old)).status, 200);
  await owner.post('/clients', { name: 'Current' }, { 'App-Version': '1.0.0' });
  assert.equal((await rowsOf(owner, 'clients')).length, 1);
});
