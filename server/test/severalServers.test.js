import assert from 'node:assert/strict';
import { test } from 'node:test';
import { callerAt, fileForm, newOwner } from './support/caller.js';
import { assertVerifies, scratchInstallation, testServer } from './support/process.js';
import { addClient, addIssued, line } from './support/records.js';
import { connectSocket, nextEvent } from './support/sockets.js';
import { startWorkload } from './support/workload.js';

test('two servers on one PostgreSQL behave as one', { skip: !process.env.TEST_DATABASE_URL }, async (t) => {
  const env = { ...(await scratchInstallation()), RATE_LIMITS: 'on' };
  const servers = await Promise.all([testServer(env), testServer(env)]);
  const owner = await newOwner(servers[0].url);
  const both = servers.map(({ url }) => callerAt(url, owner.session));
  const onBoth = (...request) => Promise.all(both.map((caller) => caller.call(...request)));

  await t.test('numbers and balances', async () => {
    let turn = 0;
    const workload = await startWorkload(await newOwner(servers[1].url), () => servers[turn++ % 2].url);
    await workload.finishedOneMore(20);
    await workload.stopAndCheck();
    await assertVerifies(env);
  });

  await t.test('payments and idempotency keys', async () => {
    const payments = `/documents/${(await addIssued(owner, [line(1, 1000)])).id}/payments`;
    const repeated = await onBoth('POST', payments, { amount: 400, method: 'cash' }, { 'Idempotency-Key': 'once' });
    assert.deepEqual(repeated[0].body, repeated[1].body);
    const racing = await onBoth('POST', payments, { amount: 600, method: 'cash' });
    assert.deepEqual(racing.map(({ status }) => status).sort(), [201, 409]);
  });

  await t.test('one key for an upload that reaches both', async () => {
    const [first, second] = await onBoth('POST', '/uploads', fileForm('once', 'a.txt'), { 'Idempotency-Key': 'file' });
    assert.deepEqual([first.status, first.body], [201, second.body]);
  });

  await t.test('uploads and socket events', async () => {
    const { url } = await both[0].post('/uploads', fileForm('shared', 'note.txt'));
    assert.equal(String(await both[1].get(url.replace('/api', ''))), 'shared');
    const heard = nextEvent(await connectSocket(both[1]), 'changed');
    await addClient(both[0]);
    await heard;
  });

  await t.test('rate limits', async () => {
    const statuses = [];
    for (let round = 0; round < 11; round += 1) {
      statuses.push(
        ...(await onBoth('POST', '/auth/login', { email: 'a@example.com', password: 'a guess' })).map(
          ({ status }) => status,
        ),
      );
    }
    assert.equal(statuses.filter((status) => status === 429).length, 2);
  });

  assert.deepEqual(await Promise.all(servers.map((server) => server.stop())), [
    [0, null],
    [0, null],
  ]);
});
