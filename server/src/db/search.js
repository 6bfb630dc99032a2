import { sql } from 'kysely';
import { indexOf, isKeptIndexed, mergingLeftToJob, sqliteIndexFor } from './sqliteSearch.js';

const INDEXED_COLUMN = 'searchText';

function tableAndAlias(query) {
  const [from] = query.toOperationNode().from.froms;
  const name = (from.node ?? from).table?.identifier.name;
  return [name, from.alias?.name ?? name];
}

// SQLite plans a statement again each time that a whole pattern is bound to it, so the pattern is joined in SQL.
export const holdsText = (expression, text) =>
  sql`${expression} like '%' || ${text.replace(/[\\%_]/g, '\\$&')} || '%' escape '\\'`;

export const holdsValue = (jsonColumn, value) =>
  holdsText(sql`cast(${sql.ref(jsonColumn)} as text)`, JSON.stringify(value));

// A condition that each word appears in the column. Its node also carries what SQLite needs to ask its index.
export function holdsWords(query, column, words) {
  const holds = (word) => holdsText(sql.ref(column), word);
  const condition = sql`${sql.join(words.map(holds), sql` and `)}`.toOperationNode();
  const [table, alias] = tableAndAlias(query);
  const isIndexed = column === INDEXED_COLUMN || column === `${alias}.${INDEXED_COLUMN}`;
  const node = isIndexed ? { ...condition, search: { table, alias, words } } : condition;
  return { expressionType: undefined, toOperationNode: () => node };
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
  const onSqlite = async (name) => [
    ...((await isKeptIndexed(db, name)) ? [] : sqliteIndexFor(name)),
    mergingLeftToJob(name),
  ];
  const statementsFor = dialect === 'sqlite' ? onSqlite : postgresIndexFor;
  for (const { name } of searchable) {
    for (const statement of await statementsFor(name)) await sql.raw(statement).execute(db);
  }
}
