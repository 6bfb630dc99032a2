import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { findPostgres, startPostgres } from '../../scripts/postgres.js';
import { callerAt, newOwner } from '../../server/test/support/caller.js';
import { assertVerifies, scratchFolder, spawnServer } from '../../server/test/support/process.js';
import { addClient } from '../../server/test/support/records.js';
import { startWorkload } from '../../server/test/support/workload.js';
import { KILLS } from '../support/length.js';

const postgresPrograms = findPostgres();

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
