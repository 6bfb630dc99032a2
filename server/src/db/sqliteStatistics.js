import { sql } from 'kysely';
import { isSearchIndex } from './search.js';

const ROWS = 1_000_000;
const PARTIAL_SHARE = 10;

// By how much fixing a column narrows a large table.
function selectivityOf(column) {
  if (column === 'workspaceId') return 1;
  if (/^(type|kind|status|side|module|method|priority|archived|language|event)$/.test(column)) return 2;
  if (/[dD]ate$|^month$/.test(column)) return 300;
  if (/^(party|client|item|user|owner|assignee|warehouse|bankAccount|channel|category|employee)Id$/.test(column))
    return 2000;
  return ROWS;
}

function statisticOf({ columns, partial }) {
  const counts = [partial ? ROWS / PARTIAL_SHARE : ROWS];
  for (const column of columns.split(',')) counts.push(Math.ceil(counts.at(-1) / selectivityOf(column)));
  return counts.join(' ');
}

// With no statistics SQLite takes `workspaceId = ?` to match ten rows, and picks indexes badly.
// Fixed ones, as its manual suggests, give the plans of a large workspace from the first day.
export async function describeIndexes(db) {
  const { rows: indexes } = await sql`
    select tables.name as tbl, indexes.name as idx, partial,
      (select group_concat(coalesce(name, 'expression')) from pragma_index_info(indexes.name)) as columns
    from sqlite_schema as tables, pragma_index_list(tables.name) as indexes
    where tables.type = 'table'`.execute(db);
  await sql`analyze sqlite_schema`.execute(db);
  await db.deleteFrom('sqlite_stat1').execute();
  const statistics = indexes
    .filter(({ tbl }) => !isSearchIndex(tbl))
    .map(({ tbl, idx, ...index }) => ({ tbl, idx, stat: statisticOf(index) }));
  await db.insertInto('sqlite_stat1').values(statistics).execute();
  await sql`analyze sqlite_schema`.execute(db);
}
