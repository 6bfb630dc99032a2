import { memoize } from '#domain/memoize.js';
import { foreignKeysOf } from './foreignKeys.js';
import { kyselyWith } from './kyselyOn.js';

const WRITE = /\b(into|update|delete\s+from)\s+"?(\w+)/gi;

// A handle on the connections of `db`, which shows each statement and its result to `look`.
function watchedHandle(db, look) {
  const executor = db.getExecutor();
  const watched = (connection) => ({
    executeQuery: (query) => connection.executeQuery(query).then((result) => (look(query.sql, result), result)),
  });
  const provideConnection = (use) => executor.provideConnection((connection) => use(watched(connection)));
  return kyselyWith(
    { createIntrospector: () => db.introspection },
    executor.withConnectionProvider({ provideConnection }),
  );
}

// Answers watch(db) → { db, read, written }, whose two sets fill with table names as the handle is used.
// It goes by the SQL that is sent, so joins, subqueries and raw fragments all count. It may name too many, never too few.
export async function tableWatcher(database, { except }) {
  const tables = new Set((await database.reader.introspection.getTables()).map(({ name }) => name));
  for (const name of except) tables.delete(name);
  const keys = await foreignKeysOf(database);

  // A deletion may carry on into the rows that point at the deleted ones.
  function withDependants(table) {
    const found = new Set([table]);
    for (const name of found) for (const { child, parent } of keys) if (parent === name) found.add(child);
    return [...found];
  }

  const tablesIn = memoize((sql) => ({
    named: [...new Set(sql.match(/\w+/g))].filter((word) => tables.has(word)),
    changed: [...sql.matchAll(WRITE)]
      .flatMap(([, verb, table]) => (/^delete/i.test(verb) ? withDependants(table) : table))
      .filter((table) => tables.has(table)),
  }));

  return (db) => {
    const [read, written] = [new Set(), new Set()];
    function look(sql, { rows, numAffectedRows }) {
      const { named, changed } = tablesIn(sql);
      for (const table of named) read.add(table);
      if (rows.length > 0 || numAffectedRows !== 0n) for (const table of changed) written.add(table);
    }
    return { db: watchedHandle(db, look), read, written };
  };
}
