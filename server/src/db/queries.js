import { sql } from 'kysely';
import { fold } from '#domain/text.js';
import { invalid } from '../errors.js';
import { holdsText, holdsWords } from './search.js';

const DEFAULT_PAGE_SIZE = 50;
const MOST_SEARCH_WORDS = 8;

const isKeyValue = (value) => Number.isSafeInteger(value) || (typeof value === 'string' && !value.includes('\0'));

export const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

export function decodeCursor(cursor, length) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    if (values.length === length && values.every(isKeyValue)) return values;
  } catch {
    // Answered below, like any other cursor that we did not make.
  }
  throw invalid({ cursor: 'invalid' });
}

// One page by keyset, so page 1,000 costs what page 1 does.
// The `by` columns must be selected, never null, unique together, and in an index in this order.
export async function page(query, { limit = DEFAULT_PAGE_SIZE, cursor }, by, direction = 'asc') {
  let ordered = by.reduce((it, column) => it.orderBy(column, direction), query);
  if (cursor) {
    const [columns, values] = [
      sql.join(by.map((column) => sql.ref(column))),
      sql.join(decodeCursor(cursor, by.length)),
    ];
    ordered = ordered.where(sql`(${columns}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${values})`);
  }
  const rows = await ordered.limit(limit + 1).execute();
  const items = rows.slice(0, limit);
  const keyOf = (row) => by.map((column) => row[column.split('.').at(-1)]);
  return { items, nextCursor: rows.length > limit ? encodeCursor(keyOf(items.at(-1))) : null };
}

// One page out of several that were read with the same cursor and direction, each by the field `by` and then by id.
export function mergedPage(pages, { limit = DEFAULT_PAGE_SIZE, direction = 'desc' }, by = 'date') {
  const isBefore = (a, b) => (a[by] === b[by] ? a.id < b.id : a[by] < b[by]);
  const all = pages.flatMap(({ items }) => items).sort((a, b) => (isBefore(a, b) === (direction === 'asc') ? -1 : 1));
  const items = all.slice(0, limit);
  const hasMore = all.length > limit || pages.some(({ nextCursor }) => nextCursor);
  return { items, nextCursor: hasMore ? encodeCursor([items.at(-1)[by], items.at(-1).id]) : null };
}

// Keeps rows whose folded column holds every word of `q`. A column named searchText has an index for this.
export function matching(query, q, column = 'searchText') {
  const words = q ? fold(q).split(' ').filter(Boolean).slice(0, MOST_SEARCH_WORDS) : [];
  return words.length ? query.where(holdsWords(query, column, words)) : query;
}

// What both databases' lower() does to a column.
export const lowerAtoZ = (text) => text.replace(/[A-Z]/g, (letter) => letter.toLowerCase());

export const isText = (column, text) => sql`lower(${sql.ref(column)}) = ${lowerAtoZ(text)}`;

// Keeps rows in which one of the columns holds `q`. For text with no folded copy: only the case of A to Z is ignored.
export function containing(query, q, columns) {
  if (!q) return query;
  return query.where((eb) => eb.or(columns.map((it) => holdsText(sql`lower(${sql.ref(it)})`, lowerAtoZ(q)))));
}

// Keeps rows equal to each filter that was given.
export const filtered = (query, filters) =>
  Object.entries(filters).reduce((it, [column, value]) => (value == null ? it : it.where(column, '=', value)), query);

// Both ends are included, and either may be missing.
export const between = (query, column, from, to) =>
  query.$if(Boolean(from), (it) => it.where(column, '>=', from)).$if(Boolean(to), (it) => it.where(column, '<=', to));

// Takes a column's name or an expression.
export const expressionOf = (value) => (typeof value === 'string' ? sql.ref(value) : value);

export const total = (column) => sql`coalesce(sum(${expressionOf(column)}), 0)`;

// The two databases share no date arithmetic.
export const daysFrom = (start, end) => (ctx) =>
  ctx.config.databaseUrl
    ? sql`extract(epoch from cast(${expressionOf(end)} as timestamp) - cast(${expressionOf(start)} as timestamp)) / 86400`
    : sql`(julianday(${expressionOf(end)}) - julianday(${expressionOf(start)}))`;

export const countOf = async (query) => (await query.select(sql`count(*)`.as('count')).executeTakeFirst()).count;

export const exists = async (query) =>
  Boolean(
    await query
      .select(sql`1`.as('one'))
      .limit(1)
      .executeTakeFirst(),
  );

// Keeps rows whose `column` points at a record of `table` that matches `q`, found by that table's own search index.
export const pointingAtMatches = (db, query, column, table, q) =>
  q ? query.where(column, 'in', matching(db.selectFrom(table).select('id'), q)) : query;
