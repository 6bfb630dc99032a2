import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { chanceFrom } from '../../server/demo/chance.js';
import { fileForm, newOwner } from '../../server/test/support/caller.js';
import { assertVerifies, scratchFolder, spawnServer } from '../../server/test/support/process.js';
import { startWorkload } from '../../server/test/support/workload.js';
import { KILLS } from '../support/length.js';

test(`${KILLS} kill -9s under mixed load`, async (t) => {
  const env = { DATA_DIR: await scratchFolder() };
  const chance = chanceFrom(9);
  let server = await spawnServer(env);
  t.after(() => server.stop('SIGKILL'));
  const workload = await startWorkload(await newOwner(server.url), () => server.url);
  for (let kill = 0; kill < KILLS; kill += 1) {
    // A new server loads code for its first calls, and a kill during that would cut off no write.
    await workload.finishedAWholeOne();
    await sleep(chance.between(0, 200));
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
