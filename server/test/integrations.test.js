import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { newKeyCaller, newStaff } from './support/caller.js';
import { addClient } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer();

describe('an API key', () => {
  test('is shown once, and stored nowhere', async () => {
    const owner = await server.newOwner();
    const input = { name: 'Shop', roleId: (await owner.get('/me')).roleId };
    const make = () => owner.post('/api-keys', input, { 'Idempotency-Key': 'once' });
    const [first, repeat] = [await make(), await make()];
    assert.deepEqual(repeat, { ...first, key: null });
    const { items } = await owner.get('/api-keys');
    assert.equal(items.length, 1);
    const tables = ['apiKeys', 'idempotencyKeys', 'auditEntries'];
    const stored = await Promise.all(tables.map((table) => server.db.selectFrom(table).selectAll().execute()));
    assert.ok(!JSON.stringify([items, stored]).includes(first.key));
  });

  test('notes its last use, is named in the log, and has idempotency keys of its own', async () => {
    const owner = await server.newOwner();
    const script = await newKeyCaller(owner);
    assert.equal((await owner.get('/api-keys')).items[0].lastUsedAt, null);
    const add = (caller) => caller.post('/clients', { name: 'Harbour' }, { 'Idempotency-Key': 'same' });
    const [own, first, repeat] = [await add(owner), await add(script), await add(script)];
    assert.notEqual(first.id, own.id);
    assert.equal(repeat.id, first.id);
    assert.equal((await script.get('/idempotency-keys/same')).state, 'done');
    assert.ok((await owner.get('/api-keys')).items[0].lastUsedAt);

    await owner.remove(`/api-keys/${script.id}`);
    await script.refused(401, 'GET', '/clients');
    const { items } = await owner.get('/audit-entries?module=crm');
    assert.equal(items.find(({ recordId }) => recordId === first.id).userName, 'API key “Script”');
  });

  test('never holds more than its maker does now', async () => {
    const owner = await server.newOwner();
    const maker = await newStaff(owner, { settings: 'view create', crm: 'view create' });
    await maker.refused(403, 'POST', '/api-keys', { name: 'More', roleId: (await owner.get('/me')).roleId });
    const role = await owner.post('/roles', { name: 'Script', permissions: { crm: { view: true, create: true } } });
    const script = await newKeyCaller(maker, role.id);
    await addClient(script);
    await owner.refused(409, 'DELETE', `/roles/${role.id}`);

    await owner.patch(`/roles/${role.id}`, { permissions: { crm: { view: true, create: true }, hr: { view: true } } });
    await script.refused(403, 'GET', '/employees');
    await owner.patch(`/roles/${maker.user.roleId}`, { permissions: { crm: { view: true } } });
    await script.refused(403, 'POST', '/clients', { name: 'No' });
    await script.get('/clients');

    await owner.patch(`/users/${maker.user.id}`, { status: 'disabled' });
    await script.refused(401, 'GET', '/clients');
    await owner.remove(`/users/${maker.user.id}`);
    assert.deepEqual((await owner.get('/api-keys')).items, []);
  });

  test("asks the assistant without touching its maker's history", async () => {
    const owner = await server.newOwner();
    const { result } = await (
      await newKeyCaller(owner)
    ).post('/assistant', { question: 'how many clients do we have' });
    assert.equal(result.count, 0);
    assert.deepEqual((await owner.get('/assistant/messages')).items, []);
  });
});
