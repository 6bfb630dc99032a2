import { importAll } from '../config/discover.js';
import { ScopedDb } from '../db/scope.js';

// A check is { table, key, columns, expected(db) }. `expected` recomputes those columns from the rows beneath them, and
// answers rows that hold the key. Rows with the same key add up, and a key that is missing on either side counts as 0.
async function* differencesIn(db, { table, key, columns, expected }) {
  const figures = new Map();
  const addUp = (rows, side) => {
    for (const row of rows) {
      const name = key.map((column) => row[column]).join(' ');
      if (!figures.has(name)) figures.set(name, { row, stored: {}, recomputed: {} });
      const sums = figures.get(name)[side];
      for (const column of columns) sums[column] = (sums[column] ?? 0) + Number(row[column] ?? 0);
    }
  };
  addUp(
    await db
      .selectFrom(table)
      .select([...key, ...columns])
      .execute(),
    'stored',
  );
  addUp(await expected(db), 'recomputed');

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
