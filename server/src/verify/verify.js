import { importAll } from '../config/discover.js';
import { ScopedDb } from '../db/scope.js';
import { pagesOf } from './pages.js';

// A check is { table, key, columns } with `expected(db)`, `inPage(db, within)` or both. They recompute those columns from
// the rows beneath them, and answer rows that hold the key. `inPage` does so for one page of the documents, or of the
// table that `pages` names. Where each stored row belongs to one page, `pagedBy` is the column that says to which.
async function* differencesIn(db, check) {
  const { table, key, columns, expected, inPage, pages = 'documents', pagedBy } = check;
  const stored = db.selectFrom(table).select([...key, ...columns]);
  async function* allRecomputed() {
    if (expected) yield expected(db);
    if (inPage) for await (const within of pagesOf(db, pages)) yield inPage(db, within);
  }
  if (!pagedBy) return yield* compare(check, await stored.execute(), allRecomputed());
  for await (const within of pagesOf(db, pages))
    yield* compare(check, await within(stored, pagedBy).execute(), [await inPage(db, within)]);
}

// Rows with the same key add up, and a key that is missing on either side counts as 0.
async function* compare({ table, key, columns }, storedRows, recomputedLists) {
  const figures = new Map();
  const addUp = (rows, side) => {
    for (const row of rows) {
      const name = key.map((column) => row[column]).join(' ');
      if (!figures.has(name)) figures.set(name, { row, stored: {}, recomputed: {} });
      const sums = figures.get(name)[side];
      for (const column of columns) sums[column] = (sums[column] ?? 0) + Number(row[column] ?? 0);
    }
  };
  addUp(storedRows, 'stored');
  for await (const rows of recomputedLists) addUp(rows, 'recomputed');

  for (const { row, ...sides } of figures.values()) {
    for (const column of columns) {
      const [stored, recomputed] = [sides.stored[column] ?? 0, sides.recomputed[column] ?? 0];
      if (Math.abs(stored - recomputed) < 1e-6) continue;
      yield { table, key: Object.fromEntries(key.map((name) => [name, row[name]])), column, stored, recomputed };
    }
  }
}

// Every stored figure that disagrees with its rows, as of one moment.
export async function verify(database) {
  const checks = (await importAll('verify/checks')).flatMap(([, file]) => file.default);
  return database.snapshot(async (db) => {
    const differences = [];
    const open = await db.selectFrom('workspaces').select('id').where('closedAt', 'is', null).execute();
    for (const { id: workspaceId } of open) {
      for (const check of checks) {
        for await (const found of differencesIn(new ScopedDb(db, workspaceId), check))
          differences.push({ workspaceId, ...found });
      }
    }
    return differences;
  });
}
