import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { adoptBelongings } from '#server/installation/belongings.js';
import { openInstallation, withInstallation } from '#server/installation/open.js';
import { connect } from '#server/db/sqliteConnection.js';
import { fileForm } from './support/caller.js';
import { ON_SQLITE_ONLY } from './support/databases.js';
import { fails, scratchFolder, succeeds } from './support/process.js';
import { startServer } from './support/server.js';

const opens = async (env) => (await openInstallation(env)).database.close();

async function inUse(env) {
  const server = await startServer({ env });
  const owner = await server.newOwner();
  await owner.post('/uploads', fileForm('kept', 'note.txt'));
  return { server, owner, env: server.settings, inData: (...name) => path.join(server.settings.DATA_DIR, ...name) };
}

test('a missing or different secret is refused with its cause, until it is adopted', async () => {
  const { env, inData } = await inUse({ APP_SECRET: 'the secret of the service' });
  const [without, shelf] = [{ ...env, APP_SECRET: '' }, await scratchFolder()];
  await fails(/secret is missing: APP_SECRET is not set/, without, 'backup', shelf);
  assert.deepEqual([fs.readdirSync(shelf), fs.existsSync(inData('secret.key'))], [[], false]);

  fs.writeFileSync(inData('secret.key'), 'left by another installation');
  await assert.rejects(opens(without), /secret\.key is not this database's secret/);
  const changed = { ...env, APP_SECRET: 'a new secret' };
  await assert.rejects(opens(changed), /APP_SECRET is not this database's secret/);
  await opens(env);

  await succeeds(changed, 'adopt');
  await opens(changed);
  await assert.rejects(opens(env), /APP_SECRET is not/);
});

test('a database with no record of its secret takes the server’s, never a command’s', async () => {
  const { server, env } = await inUse();
  const forget = (db) => db.updateTable('appSettings').set({ secretCheck: '' }).execute();
  await server.app.services.database.transaction('test', forget);
  const mistaken = { ...env, APP_SECRET: 'mistaken' };
  await withInstallation(() => {}, mistaken);
  await opens(env);
  await assert.rejects(opens(mistaken), /APP_SECRET is not/);
});

test('a folder without the uploads is refused, and giving them up does not excuse later ones', async () => {
  const { owner, env, inData } = await inUse();
  const lose = () => fs.rmSync(inData('uploads'), { recursive: true });
  lose();
  await assert.rejects(opens(env), /uploaded files are not in .*uploads/);
  await withInstallation(adoptBelongings, env, { unchecked: true });
  await opens(env);
  await owner.post('/uploads', fileForm('later', 'note.txt'));
  lose();
  await assert.rejects(opens(env), /uploaded files are not in/);
});

test('in a folder that others may read, nothing of ours is theirs to read', async () => {
  const { server, env, inData } = await inUse();
  const openToOthers = () => fs.readdirSync(env.DATA_DIR).filter((name) => fs.statSync(inData(name)).mode & 0o077);
  await server.runJob('dailyBackup');
  assert.deepEqual(openToOthers(), []);

  fs.writeFileSync(inData('notes.txt'), 'the operator’s');
  for (const name of ['.', ...fs.readdirSync(env.DATA_DIR)]) fs.chmodSync(inData(name), 0o755);
  await opens(env);
  assert.deepEqual(openToOthers(), ['notes.txt']);
});

test('SQLite flushes the drive’s own cache', ON_SQLITE_ONLY, async () => {
  const { handle } = connect(path.join(await scratchFolder(), 'any.sqlite'));
  assert.equal(handle.pragma('fullfsync', { simple: true }), 1);
  handle.close();
});
