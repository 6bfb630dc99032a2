import { sql } from 'kysely';
import { page } from './queries.js';
import { isSearchIndex } from './search.js';

const ROWS_PER_PAGE = 250;

const primaryKeyOf = async (db, table) =>
  (
    await sql`select attname from pg_index
      join pg_attribute on attrelid = indrelid and attnum = any(indkey)
      where indrelid = ${`"${table}"`}::regclass and indisprimary
      order by array_position(indkey::smallint[], attnum)`.execute(db)
  ).rows.map(({ attname }) => attname);

const ownerColumnOf = ({ name, columns }) =>
  name === 'workspaces' ? 'id' : columns.find((column) => column.name === 'workspaceId')?.name;

// Every table that holds a workspace's rows, as the database itself lists them.
export const workspaceTables = async (db) =>
  (await db.introspection.getTables()).filter((it) => !it.isView && !isSearchIndex(it.name) && ownerColumnOf(it));

// Answers read(cursor), for pages of one workspace's rows of a table. `narrow` chooses the columns and may leave rows out.
export async function workspaceRows({ db, dialect, workspaceId }, table, narrow) {
  const isSqlite = dialect === 'sqlite';
  const key = isSqlite ? ['rowid'] : await primaryKeyOf(db, table.name);
  // The plus keeps SQLite from using an index of the workspace, and then sorting all its rows for every page.
  const owner = sql`${sql.raw(isSqlite ? '+' : '')}${sql.ref(ownerColumnOf(table))}`;
  const query = narrow(db.selectFrom(table.name).where(owner, '=', workspaceId)).select(key);
  return (cursor) => page(query, { cursor, limit: ROWS_PER_PAGE }, key);
}
