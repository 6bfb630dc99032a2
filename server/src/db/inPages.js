import { setImmediate as letOthersRun } from 'node:timers/promises';
import { page } from './queries.js';

const ROWS_PER_TURN = 1000;

// Every row of a query that may have very many, read a page at a time so that other calls are answered meanwhile.
// `by` is as for `page`.
export async function allInPages(query, by) {
  const rows = [];
  for (let cursor; ; await letOthersRun()) {
    const { items, nextCursor } = await page(query, { cursor, limit: ROWS_PER_TURN }, by);
    rows.push(...items);
    if (!(cursor = nextCursor)) return rows;
  }
}
