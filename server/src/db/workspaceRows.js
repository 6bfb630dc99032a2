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

export const closedWorkspaceIds = async (db) =>
  (await db.selectFrom('workspaces').select('id').where('closedAt', 'is not', null).execute()).map(({ id }) => id);

// The plus keeps SQLite from using an index of the workspace, and then going through all its rows for every page.
export const ownedByWorkspace = (dialect, table, workspaceId) =>
  sql`${sql.raw(dialect === 'sqlite' ? '+' : '')}${sql.ref(ownerColumnOf(table))} = ${workspaceId}`;

// Answers read(cursor), for pages of one workspace's rows of a table. `narrow` chooses the columns and may leave rows out.
export async function workspaceRows({ db, dialect, workspaceId }, table, narrow) {
  const key = dialect === 'sqlite' ? ['rowid'] : await primaryKeyOf(db, table.name);
  const query = narrow(db.selectFrom(table.name).where(ownedByWorkspace(dialect, table, workspaceId))).select(key);
  return (cursor) => page(query, { cursor, limit: ROWS_PER_PAGE }, key);
}
