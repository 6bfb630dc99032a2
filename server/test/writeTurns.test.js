import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { withSqliteIn, writeBackup } from '#server/backup/backup.js';
import { ScopedDb } from '#server/db/scope.js';
import { sqliteFileIn } from '#server/db/sqlite.js';
import { workspaceTables } from '#server/db/workspaceRows.js';
import { verify } from '#server/verify/verify.js';
import { fileForm, newOwner, signedIn } from './support/caller.js';
import { ON_SQLITE_ONLY } from './support/databases.js';
import { importFile } from './support/imports.js';
import { assertVerifies, scratchFolder, scratchInstallation, testServer } from './support/process.js';
import { addClient, addDraft, addIssued, line, pay } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer();
const { database } = server.app.services;

const namesOf = async (owner, query = '') => (await owner.get(`/clients${query}`)).items.map(({ name }) => name);
const invoicesFile = (count) => [
  'Number,Client,Date,Balance',
  ...Array.from({ length: count }, (_, n) => `OLD-${n},Client ${n % 40},2026-01-15,10`),
];

async function rowsOf(db, { workspace }) {
  const rows = [];
  for (const { name } of await workspaceTables(db)) {
    const own = await new ScopedDb(db, workspace.id).selectFrom(name).selectAll().execute();
    rows.push(...own.map((row) => JSON.stringify([name, row])));
  }
  return rows.sort();
}

// A long transaction that adds, changes and deletes rows, and then does `meanwhile`.
function changeMuch({ workspace }, meanwhile) {
  return database.longTransaction(workspace.id, async (handle) => {
    const db = new ScopedDb(handle, workspace.id, new Date().toISOString());
    await db.updateTable('clients').set({ name: 'Renamed', searchText: 'renamed' }).execute();
    await db.deleteFrom('documents').execute();
    await db.create('warehouses', { name: 'Shed', sortName: 'shed' });
    return meanwhile();
  });
}

test('during a long transaction other firms write, and its own sees nothing and waits to write', async () => {
  const [firm, other] = [await server.newOwner(), await server.newOwner()];
  await addDraft(firm, [line(1, 100)]);
  const { id } = (await firm.get('/clients')).items[0];
  let later;
  await changeMuch(firm, async () => {
    later = addDraft(firm, [line(2, 100)], { partyId: id });
    await addClient(other, { name: 'Meanwhile' });
    assert.deepEqual(await namesOf(other), ['Meanwhile']);
    assert.deepEqual(await namesOf(firm, '?q=harbour'), ['Harbour Tools']);
    assert.equal((await firm.get('/document-totals?type=salesInvoice')).types[0].count, 1);
  });
  assert.equal((await later).partyName, 'Renamed');
  assert.equal((await firm.get('/documents?type=salesInvoice')).items.length, 1);
});

test('a long transaction that fails leaves every row as it was, and what others wrote meanwhile', async () => {
  const [firm, other] = [await server.newOwner(), await server.newOwner()];
  await addDraft(firm, [line(0.1234, 100, 8.875), line(1, 5, 0, { description: `It's "so" 語` })]);
  const before = await rowsOf(server.db, firm);
  const failing = changeMuch(firm, async () => {
    await addDraft(other, [line(1, 100)]);
    throw new Error('Too late');
  });
  await assert.rejects(failing, /Too late/);
  assert.deepEqual(await rowsOf(server.db, firm), before);
  assert.deepEqual(await namesOf(firm, '?q=harbour'), ['Harbour Tools']);
  assert.equal((await other.get('/documents?type=salesInvoice')).items.length, 1);
});

test('a backup taken during a long transaction holds none of it', async () => {
  const [firm, other] = [await server.newOwner(), await server.newOwner()];
  await addDraft(firm, [line(1, 100)]);
  const [before, folder] = [await rowsOf(server.db, firm), path.join(await scratchFolder(), 'backup')];
  await changeMuch(firm, async () => {
    await addClient(other);
    await writeBackup(server.app.services, folder);
  });
  const kept = await withSqliteIn(folder, ({ reader }) => rowsOf(reader, firm));
  assert.equal(kept.length, before.length);
  assert.ok(!kept.some((row) => /Renamed|Shed/.test(row)));
});

test('a large import is undone whole or not at all', async () => {
  const firm = await server.newOwner();
  const { id } = await importFile(firm, 'invoices', invoicesFile(1001));
  const [last] = (await firm.get('/documents?type=salesInvoice&q=OLD-1000')).items;
  await pay(firm, last, 100);
  const before = await rowsOf(server.db, firm);
  await firm.refused(409, 'POST', `/imports/${id}/undo`);
  assert.deepEqual(await rowsOf(server.db, firm), before);

  const second = await server.newOwner();
  await second.post(`/imports/${(await importFile(second, 'invoices', invoicesFile(1001))).id}/undo`);
  assert.deepEqual(await namesOf(second), []);
  assert.deepEqual(await verify(database), []);
});

test('a large import gives up while the disk has room to take it back', ON_SQLITE_ONLY, async (t) => {
  const own = await startServer();
  const firm = await own.newOwner();
  const failing = own.app.services.database.longTransaction(firm.workspace.id, async (db) => {
    const name = 'Long '.repeat(1_000_000);
    await db.updateTable('workspaces').set({ name }).execute();
    t.mock.method(fs, 'statfsSync', () => ({ bavail: 1, bsize: 4096 }));
    await own.newOwner();
    await db.updateTable('workspaces').set({ name: 'Late' }).execute();
  });
  await assert.rejects(failing, { code: 'ENOSPC' });
  assert.equal((await firm.get('/workspace')).name, 'Test Works');
});

test('when the log is at its limit, long work empties it and its firm’s reads wait', ON_SQLITE_ONLY, async (t) => {
  const [firm, other] = [await server.newOwner(), await server.newOwner()];
  await addClient(firm);
  const [{ statSync }, log] = [fs, `${sqliteFileIn(server.app.services.config.dataDir)}-wal`];
  const before = statSync(log).size;
  t.mock.method(fs, 'statSync', (file, ...rest) => (file === log ? { size: 2 ** 29 + 1 } : statSync(file, ...rest)));
  let names;
  await changeMuch(firm, async () => {
    names = namesOf(firm);
    await addClient(other, { name: 'Meanwhile' });
    assert.deepEqual(await namesOf(other), ['Meanwhile']);
    assert.ok(statSync(log).size < before);
  });
  assert.deepEqual(await names, ['Renamed']);

  // The second call is that of an app whose first answer was lost.
  const send = () =>
    other.post('/imports/invoices', fileForm(invoicesFile(1001).join('\n'), 'old.csv'), { 'Idempotency-Key': 'once' });
  const [first, again] = await Promise.all([send(), send()]);
  assert.deepEqual([first.created, again], [1001, first]);
  await other.post(`/imports/${first.id}/undo`);
  assert.deepEqual(await namesOf(other), ['Meanwhile']);
});

test('an import that is killed half way is gone after the next start', ON_SQLITE_ONLY, async () => {
  const env = await scratchInstallation();
  const first = await testServer(env);
  const [firm, other] = [await newOwner(first.url), await newOwner(first.url)];
  const invoice = await addIssued(other, [line(1, 1000)]);
  const cutOff = assert.rejects(importFile(firm, 'invoices', invoicesFile(8000)));
  const file = new Database(sqliteFileIn(env.DATA_DIR), { readonly: true });
  const countIn = (table) => file.prepare(`select count(*) from "${table}"`).pluck().get();
  while (countIn('documents') < 2) await pause(10);
  await pay(other, invoice, 400);
  await first.stop('SIGKILL');
  await cutOff;
  assert.equal(countIn('unfinishedWork'), 1);

  const { url } = await testServer(env);
  assert.deepEqual(['documents', 'clients', 'imports', 'undoSteps'].map(countIn), [1, 1, 0, 0]);
  file.close();
  assert.equal((await (await signedIn(url, other)).get(`/documents/${invoice.id}`)).balance, 600);
  await assertVerifies(env);
});

test('writes that share a commit keep their order, and one that fails takes only itself back', async () => {
  const { workspace } = await server.newOwner();
  const scoped = (handle) => new ScopedDb(handle, workspace.id, new Date().toISOString());
  const namesIn = async (db) =>
    (await db.selectFrom('warehouses').select('name').orderBy('name').execute()).map(({ name }) => name).join('');
  const add = (db, name, id = name) => db.insert('warehouses', { id, createdAt: '', name, sortName: name });
  const write = (name, then = namesIn) =>
    database.transaction(workspace.id, (handle) => add(scoped(handle), name).then(() => then(scoped(handle))));
  const refuse = () => Promise.reject(new Error('Refused'));
  // The second insert breaks the key, which is found out at the end, or by the next statement.
  const repeat = (db) => add(db, 'twin', 'b');
  const outcomes = await Promise.allSettled([
    write('a', refuse),
    write('b'),
    write('c', repeat),
    write('d'),
    write('e', (db) => repeat(db).then(() => namesIn(db))),
    write('f', refuse),
    write('g'),
    write('h', repeat),
  ]);
  const told = outcomes.map(({ value, reason }) => value ?? /refused|unique/i.exec(reason.message)?.[0].toLowerCase());
  assert.deepEqual(told, ['refused', 'b', 'unique', 'bd', 'unique', 'refused', 'bdg', 'unique']);
  assert.equal(await namesIn(scoped(server.db)), 'bdg');
});
