// With more matches than this, reading the list in order fills a page sooner than fetching and sorting them all.
const MOST_CANDIDATES = 600;
// Each write to the index costs about as much as the row itself, so rows enter it a block at a time.
// The last block's worth of a table may be missing from it, and is a candidate in every search.
const BLOCK = 16;

const indexedTables = new Set();

export const indexOf = (table) => `${table}_search`;

// Every other one narrows a search nearly as well as all of them would.
function trigramsOf(word) {
  const letters = [...word];
  const last = letters.length - 3;
  return letters.flatMap((_, at) =>
    at === last || (at < last && at % 2 === 0) ? letters.slice(at, at + 3).join('') : [],
  );
}

async function isIndexed(run, table) {
  if (!indexedTables.has(table)) {
    const { rows } = await run('select 1 from sqlite_schema where name = ?', [indexOf(table)]);
    if (rows.length) indexedTables.add(table);
  }
  return indexedTables.has(table);
}

// The ids of the rows that can match, as JSON, or null when the index does not narrow the search.
async function rowsHolding(run, table, words) {
  const trigrams = words.flatMap(trigramsOf).map((it) => `"${it.replaceAll('"', '""')}"`);
  if (trigrams.length === 0 || !(await isIndexed(run, table))) return null;
  const {
    rows: [found],
  } = await run(
    `select count(*) as count, json_group_array(id) as ids from (
       select * from (select rowid as id from "${indexOf(table)}"(?) limit ${MOST_CANDIDATES}) union all
       select * from (select rowid from "${table}" order by rowid desc limit ${BLOCK}))`,
    [trigrams.join(' ')],
  );
  return found.count >= MOST_CANDIDATES ? null : found.ids;
}

// A serial is tried alone first: the prefix before it is in every row, and costs a walk through the whole index.
async function candidateRows(run, { table, words }) {
  const serials = words.join(' ').match(/\d{4,}/g) ?? [];
  return (await rowsHolding(run, table, serials)) ?? rowsHolding(run, table, words);
}

// SQLite's planner cannot tell a rare word from a common one. So a search is two steps: its index is asked first,
// and if that finds few rows, the query is narrowed to them.
export async function runSearch(run, { sql, parameters, searches }) {
  // From the last, so that the places of the earlier ones stay true.
  for (const search of searches.toReversed()) {
    const candidates = await candidateRows(run, search);
    if (!candidates) continue;
    const narrowing = `"${search.alias}".rowid in (select value from json_each(?)) and `;
    sql = sql.slice(0, search.sqlAt) + narrowing + sql.slice(search.sqlAt);
    parameters = parameters.toSpliced(search.parameterAt, 0, candidates);
  }
  return run(sql, parameters);
}

// A table that a migration has rebuilt has lost its triggers, and is indexed afresh.
export const isKeptIndexed = (db, table) =>
  db
    .selectFrom('sqlite_schema')
    .select('name')
    .where('name', '=', `${indexOf(table)}_added`)
    .executeTakeFirst();

// After many deletions SQLite would rewrite the index in the middle of a write. A job does that instead.
export const mergingLeftToJob = (table) =>
  `insert into "${indexOf(table)}" ("${indexOf(table)}", rank) values ('deletemerge', 0)`;

export function sqliteIndexFor(table) {
  const index = indexOf(table);
  const addLast = (count) => `insert or replace into "${index}" (rowid, searchText)
    select rowid, searchText from "${table}" where rowid > new.rowid - ${count} and rowid <= new.rowid`;
  const trigger = (name, when, body) =>
    `create trigger if not exists "${index}_${name}" after ${when} begin ${body}; end`;
  return [
    `create virtual table if not exists "${index}"
       using fts5(searchText, content='', contentless_delete=1, detail=none, tokenize='trigram case_sensitive 1')`,
    trigger('added', `insert on "${table}" when new.rowid % ${BLOCK} = 0`, addLast(BLOCK)),
    trigger('changed', `update of searchText on "${table}" when old.searchText <> new.searchText`, addLast(1)),
    trigger('removed', `delete on "${table}"`, `delete from "${index}" where rowid = old.rowid`),
    `insert or replace into "${index}" (rowid, searchText) select rowid, searchText from "${table}"`,
  ];
}
