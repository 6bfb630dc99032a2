import { setImmediate as letOthersRun } from 'node:timers/promises';
import { sql } from 'kysely';

const PAGES_AT_ONCE = 50;

const changesSoFar = async (db) => (await sql`select total_changes() as count`.execute(db)).rows[0].count;

// Says whether there was anything to do. By SQLite's rule, the command itself counts as one change.
async function mergeSome(db, index, pages) {
  const before = await changesSoFar(db);
  await sql`insert into ${sql.id(index)} (${sql.id(index)}, rank) values ('merge', ${sql.lit(pages)})`.execute(db);
  return (await changesSoFar(db)) - before > 1;
}

const searchIndexes = (db) =>
  db.selectFrom('sqlite_schema').select('name').where('sql', 'like', 'create virtual table %').execute();

// Merges the pieces of each search index into one, which also drops the words of deleted rows.
// Each small step goes through `inTransaction((db) => …)`, and other calls run between them.
export async function mergeSearchIndexes(inTransaction) {
  for (const { name } of await inTransaction(searchIndexes)) {
    // A negative count begins a merge of all pieces, and a positive one goes on with it.
    for (let pages = -PAGES_AT_ONCE; await inTransaction((db) => mergeSome(db, name, pages)); pages = PAGES_AT_ONCE)
      await letOthersRun();
  }
}
