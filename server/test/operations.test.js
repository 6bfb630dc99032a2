import assert from 'node:assert/strict';
import { readdirSync, rmSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { withInstallation } from '#server/installation/open.js';
import { callerAt, fileForm, newOwner, signedIn } from './support/caller.js';
import {
  assertVerifies,
  fails,
  scratchFolder,
  scratchInstallation,
  spawnServer,
  succeeds,
  testServer,
} from './support/process.js';
import { addIssued, line } from './support/records.js';
import { startServer } from './support/server.js';
import { allOf, startWorkload } from './support/workload.js';

const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

const tamper = (env, change) => withInstallation(({ database }) => database.transaction('test', change), env);

test('after kill -9, every acknowledged write is there', async () => {
  const env = await scratchInstallation();
  let server = await testServer(env);
  const workload = await startWorkload(await newOwner(server.url), () => server.url);
  await workload.finishedOneMore(10);
  await server.stop('SIGKILL');
  server = await testServer(env);
  await workload.stopAndCheck();
  await server.stop();
});

test('a backup taken under load restores and verifies, and overwrites nothing unasked', async () => {
  const [env, elsewhere] = [await scratchInstallation(), await scratchInstallation()];
  const backup = path.join(await scratchFolder(), 'backup');
  const server = await testServer(env);
  const owner = await newOwner(server.url);
  const { url } = await owner.post('/uploads', fileForm('kept', 'note.txt'));
  const workload = await startWorkload(owner);
  await workload.finishedOneMore(5);
  const acknowledged = [...workload.tally.invoices.keys()];
  await succeeds(env, 'backup', backup);
  await workload.stopAndCheck();
  await server.stop();

  await fails(/already exists/, env, 'backup', backup);
  await fails(/--replace/, env, 'restore', backup);
  assert.match(await succeeds(env, 'restore', backup, '--replace'), /before-restore.*agrees/s);
  await succeeds(elsewhere, 'restore', backup);

  // The old token still works, so the secret came along.
  const restoredServer = await testServer(elsewhere);
  const restored = callerAt(restoredServer.url, owner.session);
  const found = new Set((await allOf(restored, '/documents?q=harbour')).map(({ id }) => id));
  assert.ok(acknowledged.every((id) => found.has(id)));
  assert.equal(String(await restored.get(url.replace('/api', ''))), 'kept');
  await restoredServer.stop();
});

test('a backup that has lost its uploads says so, and a damaged one replaces nothing', async () => {
  const [server, shelf] = [await startServer(), await scratchFolder()];
  await (await server.newOwner()).post('/uploads', fileForm('kept', 'note.txt'));
  await succeeds(server.settings, 'backup', shelf);
  const [backup, env] = [path.join(shelf, readdirSync(shelf)[0]), await scratchInstallation()];
  rmSync(path.join(backup, 'uploads'), { recursive: true });
  assert.match(await succeeds(env, 'restore', backup), /Uploaded files missing.*1 of 1/);
  for (const size of [20_000, 0]) {
    truncateSync(path.join(backup, 'suite.sqlite'), size);
    await fails(/is damaged/, env, 'restore', backup, '--replace');
  }
});

test('a copy to PostgreSQL taken under load verifies and carries on', { skip: !onPostgres }, async () => {
  const target = await scratchInstallation();
  const server = await testServer({ DATA_DIR: target.DATA_DIR });
  const owner = await newOwner(server.url);
  const workload = await startWorkload(owner);
  await workload.finishedOneMore(5);
  await succeeds(target, 'copy-to-postgres');
  await workload.stopAndCheck();
  await fails(/already holds data/, target, 'copy-to-postgres');

  const movedServer = await testServer(target);
  const moved = await signedIn(movedServer.url, owner);
  const count = (await allOf(moved, '/documents')).length;
  assert.ok(count > 5);
  assert.equal(Number((await addIssued(moved, [line(1, 100)])).number.slice(4)), count + 1);
  await movedServer.stop();
});

test('verify names a stored figure that is wrong', async () => {
  const server = await startServer();
  await addIssued(await server.newOwner(), [line(1, 100)]);
  await assertVerifies(server.settings);
  await tamper(server.settings, (db) => db.updateTable('clients').set({ balance: 7 }).execute());
  await fails(/clients\.balance .* stored 7, recomputed 100/, server.settings, 'verify');
});

test('a database from a newer release is refused', async () => {
  const env = await scratchInstallation();
  await tamper(env, (db) => db.insertInto('migrations').values({ name: '999-future' }).execute());
  await assert.rejects(spawnServer(env), /newer release/);
});

test('the operator sets maintenance and resets a password', async () => {
  const server = await startServer();
  const owner = await server.newOwner();
  const password = (await succeeds(server.settings, 'reset-password', owner.email)).trim().split(' ').at(-1);
  await owner.refused(401, 'GET', '/me');
  await signedIn(server.url, { email: owner.email, password });

  await succeeds(server.settings, 'settings', '--maintenance', 'on', '--message', 'Back soon');
  await fails(/version such as/, server.settings, 'settings', '--min-version', 'two');
  assert.equal((await server.stranger.get('/settings')).maintenanceMessage, 'Back soon');
  while ((await owner.call('GET', '/me')).status !== 503);
});

test('one backup is taken each day, and the last seven are kept', { skip: onPostgres }, async () => {
  const server = await startServer();
  await server.newOwner();
  for (const day of [1, 2, 3, 4, 5, 6, 7, 8, 9, 9]) {
    await server.travelTo(`2040-01-0${day}T12:00:00Z`);
    await server.runJob('dailyBackup');
  }
  const days = readdirSync(path.join(server.settings.DATA_DIR, 'backups')).map((name) => name.slice(14, 16));
  assert.deepEqual(days, ['03', '04', '05', '06', '07', '08', '09']);

  // The clock was a year ahead, and is put right.
  for (const day of [1, 2]) {
    await server.travelTo(`2039-01-0${day}T12:00:00Z`);
    await server.runJob('dailyBackup');
  }
  const kept = readdirSync(path.join(server.settings.DATA_DIR, 'backups')).map((name) => name.slice(6, 16));
  assert.deepEqual([kept.length, ...kept.slice(0, 3)], [7, '2039-01-01', '2039-01-02', '2040-01-05']);
});

test('a second server on one SQLite folder is refused', { skip: onPostgres }, async () => {
  const env = await scratchInstallation();
  const first = await testServer(env);
  await assert.rejects(spawnServer(env), /another server is using/);
  await first.stop();
});
