import { sql } from 'kysely';
import { decodeCursor, encodeCursor } from '#server/db/queries.js';
import { inTurns } from '#server/formats/slices.js';
import { invalid } from '#server/errors.js';

export function offsetOf({ cursor }) {
  const [offset] = cursor ? decodeCursor(cursor, 1) : [0];
  if (!Number.isInteger(offset) || offset < 0) throw invalid({ cursor: 'invalid' });
  return offset;
}

// A report is worked out whole each time, so its pages go by position. With no limit, every row.
export const sliced = (query, paging) =>
  paging.limit ? query.limit(sql.lit(paging.limit)).offset(sql.lit(offsetOf(paging))) : query;

function cursorAfter(rows, count, paging) {
  const next = offsetOf(paging) + rows.length;
  return rows.length > 0 && next < count ? encodeCursor([next]) : null;
}

const FOLDED = { name: 'sortName', sku: 'skuKey' };

// One page of `grouped`, largest `by` first or as `paging` sorts it, with the names from `table` and the sums of every
// page. Names are joined last, so only the page's own rows are looked up, unless they are sorted by.
export async function ranked(ctx, grouped, { table, key, names = ['name'], by, sums = [by], ties = [] }, paging) {
  const { sort = by, direction = 'desc' } = paging;
  const first = names.includes(sort)
    ? sql`coalesce((select ${sql.ref(FOLDED[sort])} from ${sql.table(table)} where id = ${sql.ref(`ranked.${key}`)}), '')`
    : `ranked.${sort}`;
  const order = (query) =>
    [key, ...ties].reduce((it, name) => it.orderBy(`ranked.${name}`), query.orderBy(first, direction));
  const counted = ctx.db
    .selectFromQuery(grouped, 'ranked')
    .selectAll()
    .select(sql`count(*) over ()`.as('all_count'))
    .select(sums.map((name) => sql`sum(${sql.ref(name)}) over ()`.as(`all_${name}`)));
  const named = ctx.db
    .selectFromQuery(sliced(order(counted), paging), 'ranked')
    .leftJoin(`${table} as named`, (join) =>
      join.onRef('named.id', '=', `ranked.${key}`).on('named.workspaceId', '=', ctx.workspace.id),
    )
    .selectAll('ranked')
    .select(names.map((name) => `named.${name}`));
  const found = await order(named).execute();
  const own = Object.keys(found[0] ?? {}).filter((name) => !name.startsWith('all_'));
  const rows = [];
  for await (const some of inTurns(found))
    rows.push(...some.map((row) => Object.fromEntries(own.map((name) => [name, row[name]]))));
  const count = found[0]?.all_count ?? 0;
  return {
    ...Object.fromEntries(sums.map((name) => [name, found[0]?.[`all_${name}`] ?? 0])),
    count,
    rows,
    nextCursor: cursorAfter(found, count, paging),
  };
}
