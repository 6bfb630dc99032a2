import assert from 'node:assert/strict';
import { test } from 'node:test';
import { get } from '#server/pipeline/declare.js';
import { offload } from '#server/workers/pool.js';
import { addClient } from './support/records.js';
import { startServer } from './support/server.js';

test('a declaration that does not say who may call it is refused', () => {
  assert.throws(() => get('/things', undefined, () => ({}), { output: 'json' }), /who may call it/);
});

test('a worker that cannot load fails its task', async () => {
  const run = offload(new URL('./no-such-worker.js', import.meta.url));
  await assert.rejects(run({}));
  await run.close();
});

test('an idempotency key cannot be reused for another request, and an old token expires', async () => {
  const server = await startServer();
  const owner = await server.newOwner();
  await owner.post('/clients', { name: 'First' }, { 'Idempotency-Key': 'key' });
  await owner.refused(409, 'POST', '/clients', { name: 'Second' }, { 'Idempotency-Key': 'key' });
  await addClient(owner);
  await server.travelTo(new Date(Date.now() + 16 * 60_000).toISOString());
  await owner.refused(401, 'GET', '/clients');
});

test('reads are answered while any number of writers wait for their workspace', async () => {
  const server = await startServer();
  const owner = await server.newOwner();
  const write = (work) => server.app.services.database.transaction(owner.workspace.id, work);
  let waiting;
  await write(async () => {
    waiting = Array.from({ length: 40 }, (_, at) => write(async () => at));
    assert.deepEqual((await owner.get('/clients')).items, []);
  });
  assert.deepEqual(await Promise.all(waiting), [...waiting.keys()]);
});
