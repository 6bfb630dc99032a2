import { sql } from 'kysely';
import { isSearchIndex } from '../db/search.js';

const BATCH_ROWS = 500;
const NOT_COPIED = ['migrations', 'rateLimits'];

const tablesOf = async (db) =>
  (await db.introspection.getTables()).filter(
    ({ name, isView }) => !isView && !NOT_COPIED.includes(name) && !isSearchIndex(name),
  );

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
  async sqlite(db, work) {
    await sql`pragma defer_foreign_keys = on`.execute(db);
    await work();
  },
  async postgres(db, work) {
    const { rows: keys } = await sql`
      select conrelid::regclass::text as owner, conname, pg_get_constraintdef(oid) as definition
      from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(db);
    const alter = ({ owner, conname }, verb, rest = '') =>
      sql`alter table ${sql.raw(owner)} ${sql.raw(verb)} constraint ${sql.id(conname)} ${sql.raw(rest)}`.execute(db);
    for (const key of keys) await alter(key, 'drop');
    await work();
    for (const key of keys) await alter(key, 'add', key.definition);
    await sql`analyze`.execute(db);
  },
};

export const holdsData = async ({ reader }) =>
  Boolean(await reader.selectFrom('users').select('id').limit(1).executeTakeFirst());

// Makes `target` hold what `source` held at one moment, wholly or not at all. Both must be fully migrated.
export const copyDatabase = (source, target) =>
  source.snapshot((from) =>
    target.transaction('migrations', (to) =>
      WITH_KEYS_CHECKED_LAST[target.dialect](to, async () => {
        const tables = await tablesOf(from);
        for (const { name } of tables) await to.deleteFrom(name).execute();
        for (const { name } of tables) {
          for await (const rows of BATCHES[source.dialect](from, name))
            await to.insertInto(name).values(rows).execute();
        }
      }),
    ),
  );
