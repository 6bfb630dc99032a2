import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import { addSeconds } from '#domain/dates.js';
import { fileForm } from './support/caller.js';
import { succeeds } from './support/process.js';
import { addClient, addDraft, addIssued, line } from './support/records.js';
import { startServer } from './support/server.js';

const MB = 2 ** 20;
const small = await startServer({ env: { STORAGE_LIMIT_MB: '1' } });

const upload = (owner, bytes = 10) => owner.post('/uploads', fileForm('x'.repeat(bytes), 'note.txt'));
const longLines = Array.from({ length: 100 }, () => ({ ...line(1, 100), description: 'x'.repeat(2000) }));
const duplicate = (owner, { id }, headers) => owner.call('POST', `/documents/${id}/duplicate`, {}, headers);

test('duplicated drafts fill a workspace and no other, and deleting makes room', async () => {
  const owner = await small.newOwner();
  const draft = await addDraft(owner, longLines);
  const answers = await Promise.all(Array.from({ length: 12 }, () => duplicate(owner, draft)));
  const made = answers.filter(({ status }) => status === 201);
  assert.equal(made.length, 4);
  const { error } = (await duplicate(owner, draft)).body;
  assert.deepEqual([error.code, /its 1 MB/.test(error.message)], ['storageFull', true]);
  const { usedBytes, limitBytes } = await owner.get('/workspace/storage');
  assert.ok(limitBytes === MB && usedBytes > MB && usedBytes < 1.3 * MB, String(usedBytes));
  await addClient(await small.newOwner());

  await owner.call('DELETE', `/documents/${made[0].body.id}`);
  assert.equal((await duplicate(owner, draft)).status, 201);
});

test('the call that filled the workspace can still be repeated, and kept answers count', async () => {
  const owner = await small.newOwner();
  const draft = await addDraft(owner, longLines);
  const withKey = (key) => duplicate(owner, draft, { 'Idempotency-Key': key });
  await withKey('first');
  const last = await withKey('last');
  assert.equal((await withKey('another')).status, 409);
  assert.deepEqual((await withKey('last')).body, last.body);
});

test('a full workspace still takes payments, and the operator can give it more', async () => {
  const owner = await small.newOwner();
  const invoice = await addIssued(owner, [line(1, 100)]);
  await upload(owner, MB);
  assert.equal((await owner.refused(409, 'POST', '/uploads', fileForm('more', 'more.txt'))).code, 'storageFull');
  await owner.refused(409, 'POST', '/clients', { name: 'One more' });
  await owner.post(`/documents/${invoice.id}/payments`, { amount: 100, method: 'cash' });

  assert.match(await succeeds(small.settings, 'storage', owner.email, '--limit', '5'), /uses 2 of 5 MB/);
  await upload(owner);
});

test('far past the limit, edits stop too, but no deletion and no webhook', async () => {
  const owner = await small.newOwner();
  const client = await addClient(owner);
  await upload(owner, 2 * MB);
  assert.equal((await owner.refused(409, 'PATCH', `/clients/${client.id}`, { name: 'New' })).code, 'storageFull');
  assert.equal((await owner.call('DELETE', `/clients/${client.id}`)).status, 204);
  const webhooks = small.app.declarations.filter((it) => it.path?.startsWith('/webhooks/'));
  assert.ok(webhooks.length > 0);
  const workspace = await small.db.selectFrom('workspaces').selectAll().where('id', '=', owner.workspace.id).execute();
  for (const webhook of webhooks) await small.app.services.storage.demandRoom(webhook, { workspace: workspace[0] }, {});
});

test('files that nothing uses go after a week, and files in use never', async () => {
  const server = await startServer();
  const owner = await server.newOwner();
  const [loose, onDraft, ofDeleted, onClient, onTicket] = await Promise.all([1, 2, 3, 4, 5].map(() => upload(owner)));
  const client = await addClient(owner);
  await addDraft(owner, [line(1, 100)], { attachmentUrl: onDraft.url });
  const deleted = await addDraft(owner, [line(1, 100)], { attachmentUrl: ofDeleted.url });
  await owner.call('DELETE', `/documents/${deleted.id}`);
  await owner.post(`/clients/${client.id}/files`, { url: onClient.url });
  await owner.post('/tickets', { subject: 'Leak', clientId: client.id, attachmentUrl: onTicket.url });

  async function filesAfter(days) {
    await server.travelTo(addSeconds(new Date().toISOString(), days * 86_400));
    await server.runJob('sweepUploads');
    const ids = (await server.db.selectFrom('uploads').select('id').execute()).map(({ id }) => id).sort();
    const onDisk = () => readdirSync(path.join(server.settings.DATA_DIR, 'uploads', owner.workspace.id)).sort();
    while (onDisk().length > ids.length) await new Promise(setImmediate);
    assert.deepEqual(onDisk(), ids);
    return ids;
  }
  const idsOf = (...uploads) => uploads.map(({ id }) => id).sort();
  assert.deepEqual(await filesAfter(6), idsOf(loose, onDraft, ofDeleted, onClient, onTicket));
  assert.deepEqual(await filesAfter(8), idsOf(onDraft, onClient, onTicket));
});

test('too many imports, or too much at once, are refused before the file is read', async () => {
  const server = await startServer({ env: { RATE_LIMITS: 'on' } });
  const [owner, other] = [await server.newOwner(), await server.newOwner()];
  function begin({ session }, bytes) {
    const headers = {
      Authorization: `Bearer ${session.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=edge',
      'Content-Length': bytes,
    };
    const call = request(`${server.url}/api/imports/clients`, { method: 'POST', headers }).on('error', () => {});
    call.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\nName\n');
    return call;
  }
  const firstStatusOf = async (calls) => (await Promise.any(calls.map((it) => once(it, 'response'))))[0].statusCode;
  const importBy = (caller, text) => caller.call('POST', '/imports/clients?dryRun=true', fileForm(text, 'a.csv'));

  const halfSent = [1, 2, 3, 4].map(() => begin(owner, 20 * MB));
  assert.equal(await firstStatusOf(halfSent), 429);
  await upload(other, 5 * MB);
  halfSent.forEach((call) => call.destroy());
  const retried = () => owner.call('POST', '/uploads', fileForm('x'.repeat(5 * MB), 'note.txt'));
  if ((await retried()).status !== 201) assert.equal((await retried()).status, 201);

  while ((await importBy(other, '')).status !== 429);
  assert.equal(await firstStatusOf([begin(other, 1000)]), 429);
});

test('a large workspace with room to spare is shown its running count, and is measured once an hour', async () => {
  const roomy = await startServer();
  const owner = await roomy.newOwner();
  const used = async () => (await owner.get('/workspace/storage')).usedBytes;
  await used();
  const { id } = owner.workspace;
  await roomy.app.services.database.transaction(id, (db) =>
    db
      .updateTable('workspaces')
      .set({ storedBytes: 20 * MB })
      .where('id', '=', id)
      .execute(),
  );
  assert.equal(await used(), 20 * MB);
  await roomy.travelTo(addSeconds(new Date().toISOString(), 3601), owner);
  assert.ok((await used()) < MB);
});
