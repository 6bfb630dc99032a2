import { sql } from 'kysely';
import { isSearchIndex } from '../db/search.js';
import { UNDO_TABLES } from '../db/undoLog.js';

const BATCH_ROWS = 500;
const NOT_COPIED = ['migrations', 'rateLimits', ...UNDO_TABLES];

const tablesOf = async (db) =>
  (await db.introspection.getTables())
    .filter(({ name, isView }) => !isView && !NOT_COPIED.includes(name) && !isSearchIndex(name))
    .map(({ name }) => name);

// Both have had the same migrations, so a table that only one has is not ours.
async function sharedTables(from, to) {
  const inTarget = await tablesOf(to);
  return (await tablesOf(from)).filter((name) => inTarget.includes(name));
}

const BATCHES = {
  async *sqlite(db, table) {
    for (let after = 0; ;) {
      const query = db.selectFrom(table).selectAll().select('rowid as _rowid').where('rowid', '>', after);
      const rows = await query.orderBy('rowid').limit(BATCH_ROWS).execute();
      if (rows.length === 0) return;
      after = rows.at(-1)._rowid;
      yield rows.map(({ _rowid, ...row }) => row);
    }
  },
  async *postgres(db, table) {
    await sql`declare copying no scroll cursor for select * from ${sql.table(table)}`.execute(db);
    for (let rows; (rows = (await sql`fetch ${sql.lit(BATCH_ROWS)} from copying`.execute(db)).rows).length;) yield rows;
    await sql`close copying`.execute(db);
  },
};

// Tables point at each other in circles, so foreign keys are checked only once everything is in.
const WITH_KEYS_CHECKED_LAST = {
  async sqlite(db, tables, work) {
    await sql`pragma defer_foreign_keys = on`.execute(db);
    await work();
  },
  async postgres(db, tables, work) {
    const { rows: keys } = await sql`
      select conrelid::regclass::text as owner, conname, pg_get_constraintdef(pg_constraint.oid) as definition
      from pg_constraint join pg_class as target on target.oid = confrelid
      where relnamespace = current_schema()::regnamespace and relname in (${sql.join(tables)})`.execute(db);
    const alter = ({ owner, conname }, verb, rest = '') =>
      sql`alter table ${sql.raw(owner)} ${sql.raw(verb)} constraint ${sql.id(conname)} ${sql.raw(rest)}`.execute(db);
    for (const key of keys) await alter(key, 'drop');
    await work();
    for (const key of keys) await alter(key, 'add', key.definition);
    await sql`analyze ${sql.join(tables.map(sql.table))}`.execute(db);
  },
};

export const holdsData = async ({ reader }) =>
  Boolean(await reader.selectFrom('users').select('id').limit(1).executeTakeFirst());

// Makes `target` hold what `source` held at one moment, wholly or not at all. Both must be fully migrated.
export const copyDatabase = (source, target) =>
  source.snapshot((from) =>
    target.transaction('migrations', async (to) => {
      const tables = await sharedTables(from, to);
      await WITH_KEYS_CHECKED_LAST[target.dialect](to, tables, async () => {
        for (const name of tables) await to.deleteFrom(name).execute();
        for (const name of tables) {
          for await (const rows of BATCHES[source.dialect](from, name))
            await to.insertInto(name).values(rows).execute();
        }
      });
    }),
  );
