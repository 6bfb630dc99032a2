import { sql } from 'kysely';

const INDEXED_COLUMN = 'searchText';
// With more matches than this, reading the list in order fills a page sooner than fetching and sorting them all.
const MOST_CANDIDATES = 600;

const indexedTables = new Set();
const indexOf = (table) => `${table}_search`;

function tableAndAlias(query) {
  const [from] = query.toOperationNode().from.froms;
  const name = (from.node ?? from).table?.identifier.name;
  return [name, from.alias?.name ?? name];
}

export const likePattern = (text) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

// A condition that each word appears in the column. Its node also carries what SQLite's compiler needs to use the index.
export function holdsWords(query, column, words) {
  const holds = (word) => sql`${sql.ref(column)} like ${likePattern(word)} escape '\\'`;
  const condition = sql`${sql.join(words.map(holds), sql` and `)}`.toOperationNode();
  const [table, alias] = tableAndAlias(query);
  const isIndexed = column === INDEXED_COLUMN || column === `${alias}.${INDEXED_COLUMN}`;
  const node = isIndexed ? { ...condition, search: { table, alias, words } } : condition;
  return { expressionType: undefined, toOperationNode: () => node };
}

// The rows that can match, or null when the index does not narrow the search.
export function candidateRows(run, { table, words }) {
  const phrases = words.filter((word) => [...word].length >= 3).map((word) => `"${word.replaceAll('"', '""')}"`);
  if (!indexedTables.has(table) && run('select 1 from sqlite_schema where name = ?', [indexOf(table)]).rows.length) {
    indexedTables.add(table);
  }
  if (phrases.length === 0 || !indexedTables.has(table)) return null;
  const matches = `select rowid from "${indexOf(table)}"(?) limit ${MOST_CANDIDATES + 1}`;
  const [found] = run(`select count(*) as count, json_group_array(rowid) as ids from (${matches})`, [
    phrases.join(' '),
  ]).rows;
  return found.count > MOST_CANDIDATES ? null : found.ids;
}

function sqliteIndexFor(table) {
  const index = indexOf(table);
  const add = `insert into "${index}" (rowid, searchText) values (new.rowid, new.searchText);`;
  const drop = `insert into "${index}" ("${index}", rowid, searchText) values ('delete', old.rowid, old.searchText);`;
  const trigger = (name, when, body) =>
    `create trigger if not exists "${index}_${name}" after ${when} begin ${body} end`;
  return [
    `create virtual table if not exists "${index}"
       using fts5(searchText, content='${table}', columnsize=0, tokenize='trigram case_sensitive 1')`,
    trigger('added', `insert on "${table}"`, add),
    trigger('removed', `delete on "${table}"`, drop),
    trigger('changed', `update of searchText on "${table}" when old.searchText <> new.searchText`, drop + add),
    `insert into "${index}" ("${index}") values ('rebuild')`,
  ];
}

// Where the database user may not add the extension, searches are slower and just as right.
const postgresIndexFor = (table) => [
  `do $$ begin
     create extension if not exists pg_trgm;
     create index if not exists "${indexOf(table)}" on "${table}" using gin ("searchText" gin_trgm_ops);
   exception when insufficient_privilege or undefined_file or feature_not_supported then null;
   end $$`,
];

export const isSearchIndex = (name) => /_search(_|$)/.test(name);

// Gives every table that has a searchText column an index of its three-letter sequences.
export async function indexSearchColumns(db, dialect) {
  const searchable = (await db.introspection.getTables()).filter(
    ({ name, columns }) => !isSearchIndex(name) && columns.some((column) => column.name === INDEXED_COLUMN),
  );
  const statementsFor = dialect === 'sqlite' ? sqliteIndexFor : postgresIndexFor;
  for (const statement of searchable.flatMap(({ name }) => statementsFor(name))) await sql.raw(statement).execute(db);
}
