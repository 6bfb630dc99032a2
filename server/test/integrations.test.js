import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { after, describe, test } from 'node:test';
import { Webhook } from 'standardwebhooks';
import { addSeconds } from '#domain/dates.js';
import { createAddressGuard } from '#server/providers/addressGuard.js';
import { fileForm, newKeyCaller, newStaff } from './support/caller.js';
import { addClient, addIssued, line, pay } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer({ env: { ALLOW_PRIVATE_ADDRESSES: '127.0.0.1' } });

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

// A receiver on this machine, and an owner whose webhook points at it. Replace `answer` to have it misbehave.
async function subscribed(events) {
  const receiver = { calls: [], answer: (response) => response.end() };
  const http = createServer(async (request, response) => {
    receiver.calls.push({ headers: request.headers, body: await text(request) });
    receiver.answer(response);
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  after(() => http.close().closeAllConnections());
  const [owner, url] = [await server.newOwner(), `http://127.0.0.1:${http.address().port}/hook`];
  const webhook = await owner.post('/webhook-endpoints', { url, events });
  const path = `/webhook-endpoints/${webhook.id}`;
  return Object.assign(receiver, {
    owner,
    webhook,
    path,
    deliveries: async () => (await owner.get(`${path}/deliveries`)).items,
  });
}

const send = () => server.runJob('webhooks');

describe('a webhook', () => {
  test("is verified by the specification's library, and leads a script to its record", async () => {
    const [{ owner, webhook, calls, path }, neighbour] = [await subscribed(['invoice.paid']), await subscribed()];
    const invoice = await addIssued(owner, [line(1, 1000)]);
    await owner.refused(409, 'POST', `/documents/${invoice.id}/payments`, { amount: 2000, method: 'cash' });
    await pay(owner, invoice, 1000);
    await send();
    assert.deepEqual([calls.length, neighbour.calls.length], [1, 0]);
    const [{ body, headers }] = calls;
    const { type, data } = new Webhook(webhook.secret).verify(body, headers);
    assert.throws(() => new Webhook(neighbour.webhook.secret).verify(body, headers), /signature/);
    assert.deepEqual([type, data.id], ['invoice.paid', invoice.id]);
    const { key } = await newKeyCaller(owner);
    assert.equal(
      (await (await fetch(data.url, { headers: { Authorization: `Bearer ${key}` } })).json()).status,
      'paid',
    );
    assert.equal((await owner.get(path)).secret, undefined);
  });

  test('drives the example in the docs, which writes its note once', async () => {
    const { owner, webhook, calls, deliveries } = await subscribed(['invoice.paid']);
    const page = await readFile(new URL('../../docs/developing/scripts.md', import.meta.url), 'utf8');
    const script = /```js\n([^]*?)```/
      .exec(page)[1]
      .replace('.listen(PORT)', ".listen(0, '127.0.0.1', function () { console.log(this.address().port); })");
    const env = { API: `${server.url}/api`, API_KEY: (await newKeyCaller(owner)).key, WEBHOOK_SECRET: webhook.secret };
    const child = spawn(process.execPath, ['--input-type=module', '-e', script], { env, cwd: import.meta.dirname });
    after(() => child.kill());
    const port = Number(String(await once(child.stdout, 'data')));
    await owner.patch(`/webhook-endpoints/${webhook.id}`, { url: `http://127.0.0.1:${port}` });

    const invoice = await addIssued(owner, [line(1, 1000)]);
    await pay(owner, invoice, 1000);
    await send();
    await owner.post(`/webhook-deliveries/${(await deliveries())[0].id}/resend`);
    await send();
    const { items } = await owner.get(`/clients/${invoice.partyId}/timeline`);
    const notes = items.filter(({ kind }) => kind === 'interaction');
    assert.deepEqual([(await deliveries())[0].status, notes.length, calls], ['sent', 1, []]);
  });

  test('tells of an import once, and of its undoing', async () => {
    const { owner, calls } = await subscribed();
    const { id } = await owner.post('/imports/clients', fileForm('Name\nAda\nBen\n', 'clients.csv'));
    await owner.post(`/imports/${id}/undo`);
    await send();
    assert.deepEqual(
      calls.map(({ body }) => JSON.parse(body).type),
      ['import.completed', 'import.undone'],
    );
  });

  test('follows no redirect, and asks the guard at each delivery', async (t) => {
    const [receiver, elsewhere] = [await subscribed(), await subscribed()];
    receiver.answer = (response) => response.writeHead(307, { location: elsewhere.webhook.url }).end();
    await addClient(receiver.owner);
    await send();
    const [delivery] = await receiver.deliveries();
    assert.deepEqual([delivery.status, delivery.refusedWith, elsewhere.calls], ['queued', 307, []]);

    // The operator no longer allows this machine.
    const { addressGuard } = server.app.services.providers;
    for (const [name, strict] of Object.entries(createAddressGuard({}))) t.mock.method(addressGuard, name, strict);
    await receiver.owner.post(`/webhook-deliveries/${delivery.id}/resend`);
    await send();
    assert.deepEqual([(await receiver.deliveries())[0].problem, receiver.calls.length], ['privateAddress', 1]);
    for (const url of [receiver.webhook.url, 'ftp://receiver.invalid', 'https://name:word@receiver.invalid', 'hook']) {
      assert.ok((await receiver.owner.refused(400, 'POST', '/webhook-endpoints', { url })).fields.url, url);
    }
    await receiver.owner.remove(receiver.path);
  });

  test('that hangs holds up no other, even one whose event comes later', async () => {
    const [slow, quick] = [await subscribed(), await subscribed()];
    const hanging = new Promise((resolve) => (slow.answer = resolve));
    const reached = new Promise((resolve) => (quick.answer = (response) => resolve(response.end())));
    for (let count = 0; count < 6; count += 1) await addClient(slow.owner);
    const sending = send();
    const held = await hanging;
    await addClient(quick.owner);
    await reached;
    assert.deepEqual(
      (await slow.deliveries()).filter(({ problem }) => problem),
      [],
    );
    assert.equal(slow.calls.length, 1);
    slow.answer = (response) => response.end();
    held.end();
    await sending;
    assert.equal(slow.calls.length, 6);
  });

  test('is tried seven times under one id, can be sent again, and is forgotten after a month', async () => {
    const receiver = await subscribed();
    const { owner, calls, deliveries } = receiver;
    receiver.answer = (response) => response.writeHead(500).end();
    await addClient(owner);
    for (let due = (await deliveries())[0].nextAttemptAt; due; due = (await deliveries())[0].nextAttemptAt) {
      await server.travelTo(addSeconds(due, 1), owner);
      await send();
    }
    const [failed] = await deliveries();
    assert.deepEqual([failed.status, failed.attempts, calls.length], ['failed', 7, 7]);
    const told = async () => (await owner.get('/notifications')).items.map(({ title, link }) => [title, link]);
    const { id, url } = receiver.webhook;
    assert.deepEqual(await told(), [[`A webhook to ${new URL(url).host} failed`, `/settings/webhooks/${id}`]]);
    receiver.answer = (response) => response.writeHead(410).end();
    await owner.post(`/webhook-deliveries/${failed.id}/resend`);
    await send();
    assert.deepEqual([(await deliveries())[0].status, (await told()).length], ['failed', 1]);
    receiver.answer = (response) => response.end();
    await owner.post(`/webhook-deliveries/${failed.id}/resend`);
    await send();
    assert.equal((await deliveries())[0].status, 'sent');
    assert.deepEqual([...new Set(calls.map(({ headers }) => headers['webhook-id']))], [failed.id]);

    await server.travelTo(addSeconds(failed.createdAt, 31 * 86_400), owner);
    await server.runJob('forgetExpired');
    assert.deepEqual(await deliveries(), []);
  });
});
