import { setImmediate as letOthersRun } from 'node:timers/promises';
import { sql } from 'kysely';

// With this mask SQLite only lists what it would analyse, as statements such as ANALYZE "main"."clients".
const STALE = sql`pragma optimize = 0x10003`;
// Every firm waits while an index is read. The sample is large all the same, as SQLite takes `workspaceId = ?` to match
// no more rows than it has.
const SAMPLE_ROWS = 50_000;

async function staleIndexes(db) {
  const tables = (await STALE.execute(db)).rows.map(({ optimize }) => /"([^"]+)"$/.exec(optimize)[1]);
  const indexes = db.selectFrom('sqlite_schema').select('name').where('type', '=', 'index');
  return tables.length ? indexes.where('tbl_name', 'in', tables).execute() : [];
}

async function analyze(db, index) {
  await sql`pragma analysis_limit = ${sql.lit(SAMPLE_ROWS)}`.execute(db);
  await sql`analyze ${sql.id(index)}`.execute(db);
  // With this table SQLite plans a statement again for each value. Dropping it also has the other connections
  // read the new statistics.
  await sql`drop table if exists sqlite_stat4`.execute(db);
}

// Analyses each table that has no statistics, or has grown or shrunk tenfold since. So it seldom has anything to do.
// It takes an index at a time, each through `inTransaction((db) => …)`, and lets other calls run between them.
export async function analyzeChangedTables(inTransaction) {
  for (const { name } of await inTransaction(staleIndexes)) {
    await letOthersRun();
    await inTransaction((db) => analyze(db, name));
  }
}
