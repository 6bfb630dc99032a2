import { importEach, modulesIn } from '../config/discover.js';
import { stopIfAbandoned } from './postgresLocks.js';
import { indexSearchColumns } from './search.js';
import { analyzeChangedTables } from './sqliteStatistics.js';
import { schemaBuilder } from './tables.js';

async function appliedMigrations(db) {
  if (!(await db.introspection.getTables()).some(({ name }) => name === 'migrations')) return [];
  return (await db.selectFrom('migrations').select('name').execute()).map(({ name }) => name);
}

async function pendingMigrations(db) {
  const [known, applied] = [modulesIn('db/migrations'), await appliedMigrations(db)];
  const unknown = applied.find((name) => !known.some(([knownName]) => knownName === name));
  if (unknown) throw new Error(`This database is from a newer release (it has "${unknown}"). Nothing was changed.`);
  return { isNew: applied.length === 0, pending: known.filter(([name]) => !applied.includes(name)) };
}

// All pending migrations share one transaction, so a failed upgrade leaves the database as it was.
export async function migrate(database, { beforeUpgrade, onStep } = {}) {
  await database.settle?.();
  const { isNew, pending } = await pendingMigrations(database.reader);
  if (pending.length === 0) return;
  if (!isNew) await beforeUpgrade?.();
  await database.transaction('migrations', async (db) => {
    if (database.dialect === 'postgres') await stopIfAbandoned(db);
    const creating = db.schema.createTable('migrations').ifNotExists();
    await creating.addColumn('name', 'text', (it) => it.primaryKey()).execute();
    // Another server may have got here first.
    for (const [name, migration] of await importEach((await pendingMigrations(db)).pending)) {
      if (!isNew) onStep?.(name);
      await migration.up(schemaBuilder(db, database.dialect));
      await db.insertInto('migrations').values({ name }).execute();
    }
    await indexSearchColumns(db, database.dialect);
    if (database.dialect === 'sqlite') await analyzeChangedTables((step) => step(db));
  });
}
