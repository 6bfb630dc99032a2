import { expressionOf, page } from './queries.js';

// One page in an order that no index holds, which costs a pass over all that match: declare such a call a long read.
// `keys` are columns or expressions that are never null. The query must select `id`.
export function sortedPage(ctx, query, { limit, cursor, direction }, keys) {
  const names = keys.map((_, at) => `sortKey${at}`);
  const keyed = query.select(keys.map((key, at) => expressionOf(key).as(names[at])));
  return page(ctx.db.selectFromQuery(keyed, 'sorted').selectAll(), { limit, cursor }, [...names, 'id'], direction);
}

export const isSorted = ({ sort }) => Boolean(sort);
