import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import Database from 'better-sqlite3';
import { CompiledQuery, sql } from 'kysely';
import { addDays } from '#domain/dates.js';
import { WORD_COLUMNS } from '#server/db/compilers.js';
import { ScopedDb } from '#server/db/scope.js';
import { seedClients, seedInvoices, seedItems } from '../../bench/support/books.js';
import { chanceFrom } from '../demo/chance.js';
import { importFile } from './support/imports.js';
import { addIssued, line } from './support/records.js';
import { startServer } from './support/server.js';

const onSqlite = { skip: Boolean(process.env.TEST_DATABASE_URL) };
const INVOICES = 1000;

async function addBooks(server, owner) {
  const [workspaceId, now, chance] = [owner.workspace.id, new Date().toISOString(), chanceFrom(1)];
  await server.app.services.database.transaction(workspaceId, async (handle) => {
    const db = new ScopedDb(handle, workspaceId, now);
    const [clients, items] = [await seedClients(db, chance, 200, now), await seedItems(db, chance, 20, now)];
    const dateOf = (index) => addDays('2024-01-01', index);
    await seedInvoices({ db, chance, dateOf, world: { invoices: INVOICES } }, clients, items);
  });
}

// How the connection that answers reads would run the call's query on `table`. A statement is prepared on first use.
async function planOf(server, owner, path, table) {
  const prepare = mock.method(Database.prototype, 'prepare');
  await owner.get(path).finally(() => prepare.mock.restore());
  const text = prepare.mock.calls.map((it) => it.arguments[0]).findLast((it) => it.includes(`from "${table}" where`));
  const values = text.match(/\?/g).map(() => null);
  const { rows } = await server.db.executeQuery(CompiledQuery.raw(`explain query plan ${text}`, values));
  return rows.map(({ detail }) => detail).join('\n');
}

test('statistics follow the books as they grow, and lists keep to their indexes', onSqlite, async () => {
  const server = await startServer();
  async function documentsCounted() {
    await server.runJob('analyzeTables');
    const { rows } = await sql`select stat from sqlite_stat1 where tbl = 'documents'`.execute(server.db);
    return Math.max(...rows.map(({ stat }) => parseInt(stat)));
  }
  await addIssued(await server.newOwner(), [line(1, 100)]);
  assert.equal(await documentsCounted(), 1);
  const owner = await server.newOwner();
  await addBooks(server, owner);
  assert.equal(await documentsCounted(), INVOICES + 1);

  const [client] = (await owner.get('/clients?sort=lastContact')).items;
  const lists = [
    ['/clients', 'clients', /archived=\?/],
    ['/documents?type=salesInvoice', 'documents', /type=\?/],
    [`/documents?type=salesInvoice&partyId=${client.id}`, 'documents', /partyId=\?/],
    ['/documents?type=salesInvoice&overdue=true', 'documents', /dueDate<\?/],
    ['/documents?type=salesInvoice&writtenOff=true', 'documents', /written_off/],
  ];
  for (const [path, table, key] of lists) {
    const plan = await planOf(server, owner, path, table);
    assert.match(plan, key, path);
    assert.doesNotMatch(plan, /TEMP B-TREE/, path);
  }
  assert.match(await planOf(server, owner, '/documents?q=INV-000777', 'documents'), /rowid=\?/);
});

test('a job drops the words of deleted rows from the search index, and keeps the others', onSqlite, async () => {
  const server = await startServer();
  const [owner, other] = [await server.newOwner(), await server.newOwner()];
  const clientsCalled = (word) => ['Name', ...Array.from({ length: 200 }, (_, n) => `${word} ${n}`)];
  const { id } = await importFile(other, 'clients', clientsCalled('Gone'));
  await importFile(owner, 'clients', clientsCalled('Kept'));
  await other.post(`/imports/${id}/undo`);
  const indexBytes = async () =>
    (await sql`select sum(length(block)) as bytes from clients_search_data`.execute(server.db)).rows[0].bytes;
  const before = await indexBytes();
  await server.runJob('mergeSearchIndexes');
  assert.ok((await indexBytes()) < before * 0.6);
  assert.equal((await owner.get('/clients?q=kept 101')).items.length, 1);
});

test('no statement is planned again for a word that a partial index asks for', onSqlite, async () => {
  const { db } = await startServer();
  const { rows } = await sql`select sql from sqlite_schema where type = 'index' and sql is not null`.execute(db);
  const compared = rows.flatMap((row) => [...row.sql.matchAll(/(\w+)"? = '/g)].map(([, column]) => column));
  assert.deepEqual([...new Set(compared)].sort(), WORD_COLUMNS);

  const boundFor = (type) => db.selectFrom('documents').select('id').where('type', '=', type).compile().parameters;
  assert.deepEqual([boundFor('proposal'), boundFor("x' or '1")], [[], ["x' or '1"]]);
});
