import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { findPostgres, startPostgres } from '../scripts/postgres.js';
import { chanceFrom } from '../server/demo/chance.js';
import { callerAt, fileForm, newOwner } from '../server/test/support/caller.js';
import { assertVerifies, scratchFolder, spawnServer, testServer } from '../server/test/support/process.js';
import { addClient, addIssued, line, reread } from '../server/test/support/records.js';
import { startWorkload } from '../server/test/support/workload.js';

const KILLS = process.argv.includes('--short') ? 8 : 100;
const postgresPrograms = findPostgres();

test(`${KILLS} kill -9s under mixed load`, async (t) => {
  const env = { DATA_DIR: await scratchFolder() };
  const chance = chanceFrom(9);
  let server = await spawnServer(env);
  t.after(() => server.stop('SIGKILL'));
  const workload = await startWorkload(await newOwner(server.url), () => server.url);
  for (let kill = 0; kill < KILLS; kill += 1) {
    await sleep(chance.between(20, 400));
    await server.stop('SIGKILL');
    server = await spawnServer(env);
  }
  t.diagnostic(await workload.stopAndCheck());
  await assertVerifies(env);
});

test('a full disk', async (t) => {
  const disk = path.join(await scratchFolder(), 'disk');
  fs.mkdirSync(disk);
  if (spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=64m', 'tmpfs', disk]).status !== 0) {
    return t.skip('mounting a small disk needs root on Linux');
  }
  const env = { DATA_DIR: path.join(disk, 'data') };
  const server = await spawnServer(env);
  try {
    const owner = await newOwner(server.url);
    const workload = await startWorkload(owner);
    await workload.finishedOneMore();

    const filler = path.join(disk, 'filler');
    assert.throws(() => fs.writeFileSync(filler, Buffer.alloc(64 * 2 ** 20)), { code: 'ENOSPC' });
    await owner.refused(503, 'POST', '/uploads', fileForm(Buffer.alloc(2 ** 20), 'photo.jpg'));
    for (let waited = 0; workload.tally.retries < 30 && waited < 300; waited += 1) await sleep(100);
    assert.ok(workload.tally.retries >= 30, 'writes are refused');
    await owner.get('/documents');

    fs.rmSync(filler);
    await workload.finishedOneMore();
    t.diagnostic(await workload.stopAndCheck());
    await assertVerifies(env);
  } finally {
    await server.stop('SIGKILL');
    execFileSync('umount', [disk]);
  }
});

// `fault` gets two servers that share a PostgreSQL of their own.
const testOnTwoServers = (name, fault) =>
  test(name, { skip: !postgresPrograms && 'PostgreSQL was not found' }, async (t) => {
    const postgres = await startPostgres(postgresPrograms);
    const env = { DATA_DIR: await scratchFolder(), DATABASE_URL: postgres.url };
    const servers = await Promise.all([spawnServer(env), spawnServer(env)]);
    try {
      const workload = await fault({ postgres, servers, owner: await newOwner(servers[0].url) });
      await workload.finishedOneMore();
      t.diagnostic(await workload.stopAndCheck());
      for (const { url } of servers) assert.equal((await fetch(`${url}/api/health`)).status, 200);
      await assertVerifies(env);
    } finally {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      postgres.remove();
    }
  });

testOnTwoServers('PostgreSQL crashes and restarts under two servers', async ({ postgres, servers, owner }) => {
  let turn = 0;
  const workload = await startWorkload(owner, () => servers[turn++ % 2].url);
  for (let crash = 0; crash < Math.ceil(KILLS / 10); crash += 1) {
    await workload.finishedOneMore();
    postgres.crash();
    await sleep(300);
    postgres.start();
  }
  return workload;
});

testOnTwoServers('one of two servers freezes while it writes', async ({ servers: [frozen, other], owner }) => {
  const workload = await startWorkload(owner);
  await workload.finishedOneMore(5);
  process.kill(frozen.pid, 'SIGSTOP');
  await addClient(callerAt(other.url, owner.session));
  process.kill(frozen.pid, 'SIGCONT');
  return workload;
});

test('mail, payment and model servers that hang', { timeout: 120_000 }, async (t) => {
  const silent = createServer((socket) =>
    socket
      .on('error', () => {})
      .resume()
      .unref(),
  );
  await once(silent.listen(0, '127.0.0.1').unref(), 'listening');
  const address = `127.0.0.1:${silent.address().port}`;
  const env = {
    DATA_DIR: await scratchFolder(),
    SMTP_URL: `smtp://${address}`,
    STRIPE_API_URL: `http://${address}`,
    ASSISTANT_MODEL_URL: `http://${address}/v1`,
  };
  const server = await testServer(env);
  const waiting = await newOwner(server.url);
  const invoice = await addIssued(waiting, [line(1, 5000)]);
  const workload = await startWorkload(await newOwner(server.url));

  await waiting.post(`/documents/${invoice.id}/email`, { to: ['client@example.com'] });
  const payOnline = async () => {
    await waiting.put('/payment-connections/stripe', { secretKey: 'sk_test_hanging', webhookSecret: 'whsec_hanging' });
    await waiting.refused(503, 'POST', `/documents/${invoice.id}/payment-link`, { provider: 'stripe' });
  };
  const [, unanswered] = await Promise.all([
    payOnline(),
    waiting.refused(503, 'POST', '/assistant', { question: 'Why do quokkas smile?' }),
  ]);
  assert.equal(unanswered.message, 'The assistant is unavailable, try again.');
  assert.equal((await reread(waiting, invoice)).balance, 5000);
  t.diagnostic(await workload.stopAndCheck());
  assert.equal(workload.tally.retries, 0);
  await assertVerifies(env);
});
