import { sql } from 'kysely';
import { fold } from '#domain/text.js';
import { expressionOf, page } from './queries.js';

const COMPARED_LETTERS = 100;
const ACCENTED = Array.from({ length: 0x180 - 0xc0 }, (_, at) => String.fromCharCode(0xc0 + at));
const PLAIN_INITIALS = sql.raw(
  ACCENTED.filter((letter) => /^[a-z]+$/.test(fold(letter)))
    .map((letter) => `when '${letter}' then '${fold(letter)}'`)
    .join(' '),
);

// A sort key for text that has no folded copy. It ignores the case of A to Z, and an accent on the first letter.
export function alphabetical(column) {
  const text = expressionOf(column);
  const initial = sql`substr(${text}, 1, 1)`;
  const unaccented = sql`case ${initial} ${PLAIN_INITIALS} else ${initial} end || substr(${text}, 2)`;
  const plain = sql`case when ${text} >= 'À' then ${unaccented} else ${text} end`;
  return sql`coalesce(lower(substr(${plain}, 1, ${sql.lit(COMPARED_LETTERS)})), '')`;
}

export const orBlank = (column) => sql`coalesce(${expressionOf(column)}, '')`;

// The pass over all that match reads only the keys. The whole rows, with their joins, are read for the page alone.
async function pageByPass(ctx, query, { limit, cursor, direction }, keys, ids) {
  const names = [...keys, ...ids].map((_, at) => `sortKey${at}`);
  const columns = [...keys, ...ids].map((key, at) => expressionOf(key).as(names[at]));
  const pageOf = (rows) =>
    page(ctx.db.selectFromQuery(rows.select(columns), 'sorted').selectAll(), { limit, cursor }, names, direction);
  const { items, nextCursor } = await pageOf(query.clearSelect());
  const found = items.map((row) => row[names[keys.length]]);
  return { items: found.length ? (await pageOf(query.where(ids[0], 'in', found))).items : [], nextCursor };
}

const resolved = (value, ctx, input) => (typeof value === 'function' ? value(ctx, input) : value);

function totalsOf(ctx, query, input, { sums }) {
  const columns = Object.entries(sums).map(([name, sum]) => resolved(sum, ctx, input).as(name));
  return query
    .clearSelect()
    .select([sql`count(*)`.as('count'), ...columns])
    .executeTakeFirst();
}

// One page of a list in the order that `input` asks for, and if it asks, the totals of all that match.
// docs/developing/wide-windows.md describes `table`.
export async function tablePage(ctx, query, input, table) {
  const { indexed, sorted, ids = ['id'] } = table;
  const sort = input.sort ?? Object.keys(indexed)[0];
  const found = await (indexed[sort]
    ? page(query, input, indexed[sort].by, input.direction ?? indexed[sort].direction)
    : pageByPass(ctx, query, input, [resolved(sorted[sort], ctx, input)].flat(), ids));
  if (input.withTotals) found.totals = await totalsOf(ctx, query, input, table);
  return found;
}

export const ascending = (...by) => ({ by, direction: 'asc' });
export const descending = (...by) => ({ by, direction: 'desc' });
