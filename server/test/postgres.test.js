import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { openInstallation, withInstallation } from '#server/installation/open.js';
import { openPostgres } from '#server/db/postgres.js';
import { hasStuckWriter } from '#server/db/postgresLocks.js';
import { buildApp } from '../app.js';
import { newOwner } from './support/caller.js';
import { fails, scratchFolder, scratchInstallation, succeeds, testServer } from './support/process.js';
import { addClient } from './support/records.js';
import { startServer } from './support/server.js';
import { connectSocket, nextEvent } from './support/sockets.js';

const ON_POSTGRES = { skip: !process.env.TEST_DATABASE_URL };

test('backup and restore leave foreign tables alone, and restore waits for the server', ON_POSTGRES, async () => {
  const [env, backup] = [await scratchInstallation(), path.join(await scratchFolder(), 'backup')];
  const run = (text) => withInstallation(({ database }) => sql.raw(text).execute(database.reader), env);
  await run(`create table visits (page text); insert into visits values ('home');
    create schema other; create table other.users (name text); create table other.migrations (step int)`);
  const server = await testServer(env);
  await newOwner(server.url);
  await succeeds(env, 'backup', backup);
  await fails(/is using this database/, env, 'restore', backup, '--replace');
  await server.stop();
  await succeeds(env, 'restore', backup, '--replace');
  assert.deepEqual((await run('select page from visits')).rows, [{ page: 'home' }]);
});

test('a server that freezes in a write is cut off, and its write undone', ON_POSTGRES, async () => {
  const server = await startServer();
  const owner = await server.newOwner();
  const { id, name } = await owner.get('/workspace');
  const frozen = await openPostgres(server.settings.DATABASE_URL, { warn() {} }, { silenceMs: 1000 });
  const write = frozen.transaction(id, async (db) => {
    await db.updateTable('workspaces').set({ name: 'Half done' }).execute();
    assert.equal(await hasStuckWriter(server.db, 0), true);
    await addClient(owner);
  });
  await assert.rejects(write, /not queryable|terminat/);
  await frozen.close();
  assert.equal((await owner.get('/clients')).items.length, 1);
  assert.equal((await owner.get('/workspace')).name, name);
  assert.equal(await hasStuckWriter(server.db, 0), false);
  assert.deepEqual(await server.stranger.get('/health'), { status: 'ok' });
});

test('servers take turns, and nobody is told of a write whose shared commit was lost', ON_POSTGRES, async () => {
  const { settings, app, newOwner: founder, db: reader } = await startServer();
  const [here, there] = [app.services.database, await openPostgres(settings.DATABASE_URL, { warn() {} })];
  const { id } = (await founder()).workspace;
  const nameIn = async (db) => (await db.selectFrom('workspaces').select('name').executeTakeFirst()).name;
  const append = async (db) =>
    db
      .updateTable('workspaces')
      .set({ name: `${await nameIn(db)}!` })
      .execute();
  await Promise.all(Array.from({ length: 60 }, (_, at) => [here, there][at % 2].transaction(id, append)));
  assert.equal(await nameIn(reader), `Test Works${'!'.repeat(60)}`);

  const hangUp = (db) => sql`select pg_terminate_backend(pg_backend_pid())`.execute(db);
  const outcomes = await Promise.allSettled([append, hangUp, append].map((work) => there.transaction(id, work)));
  await there.close();
  const done = outcomes.filter(({ status }) => status === 'fulfilled').length;
  assert.equal(await nameIn(reader), `Test Works${'!'.repeat(60 + done)}`);
  assert.deepEqual(
    outcomes.slice(1).map(({ status }) => status),
    ['rejected', 'fulfilled'],
  );
});

test('an event too long for NOTIFY reaches the other server', ON_POSTGRES, async () => {
  const here = await startServer();
  const there = await testServer(here.settings);
  const owner = await newOwner(there.url);
  const heard = nextEvent(await connectSocket(owner), 'long');
  const text = '語'.repeat(4000);
  here.app.services.sockets.emit([`staff:${(await owner.get('/workspace')).id}`], 'long', text);
  assert.equal(await heard, text);
  await there.stop();
});

test('a server stops as it starts, and after losing the connection on which it listens', ON_POSTGRES, async () => {
  const env = await scratchInstallation();
  const start = async () => buildApp(await openInstallation(env));
  await (await start()).close();

  const app = await start();
  const { reader, pool } = app.services.database;
  const cutListener = sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and state = 'idle' and query like 'LISTEN%'`;
  while ((await cutListener.execute(reader)).rows.length === 0) await setTimeout(20);
  await app.close();
  assert.equal(pool.totalCount, 0);
});
