import { sql } from 'kysely';
import { foreignKeysOf } from './foreignKeys.js';
import { ownedByWorkspace, workspaceRows, workspaceTables } from './workspaceRows.js';

// These two go last and together, once nothing points at them.
const KEPT = ['workspaces', 'users'];

function childrenFirst(tables, keys) {
  const [seen, ordered] = [new Set(), []];
  function visit(table) {
    if (seen.has(table)) return;
    seen.add(table);
    const isChild = ({ name }) => keys.some(({ child, parent }) => child === name && parent === table.name);
    tables.filter(isChild).forEach(visit);
    ordered.push(table);
  }
  tables.forEach(visit);
  return ordered;
}

// Leaves a row that another of its table still points at, such as a manager, for a later pass.
function deletionOf(db, { dialect, workspaceId }, table, ownKeys, rows) {
  const tuple = (values) => sql`(${sql.join(values)})`;
  const key = tuple(Object.keys(rows[0]).map(sql.ref));
  const isUnused = ({ field }) =>
    sql`not exists (select 1 from ${sql.table(table.name)} as other
      where ${sql.ref(`other.${field}`)} = ${sql.ref(`${table.name}.id`)} and other."workspaceId" = ${workspaceId})`;
  return db
    .deleteFrom(table.name)
    .where(ownedByWorkspace(dialect, table, workspaceId))
    .where(sql`${key} in ${tuple(rows.map((row) => tuple(Object.values(row))))}`)
    .where((eb) => eb.and(ownKeys.map(isUnused)));
}

// Deletes a workspace's rows a page at a time, each in a transaction of its own, and yields after each page.
// It keeps no state, so it can be stopped anywhere and begun again.
export async function* emptyWorkspace(database, workspaceId) {
  const source = { db: database.longReader, dialect: database.dialect, workspaceId };
  const tables = (await workspaceTables(database.reader)).filter(({ name }) => !KEPT.includes(name));
  const keys = await foreignKeysOf(database);

  for (const table of childrenFirst(tables, keys)) {
    const ownKeys = keys.filter(({ child, parent }) => child === table.name && parent === table.name);
    const read = await workspaceRows(source, table, (query) => query);
    let cursor, deleted;
    do {
      if (!cursor) deleted = 0;
      const { items, nextCursor } = await read(cursor);
      if (items.length === 0) break;
      const remove = (db) => deletionOf(db, source, table, ownKeys, items).executeTakeFirst();
      deleted += Number((await database.transaction(workspaceId, remove)).numDeletedRows);
      cursor = nextCursor;
      yield;
    } while (cursor || (deleted && ownKeys.length));
  }
}
