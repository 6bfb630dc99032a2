import { Kysely, SqliteAdapter, SqliteIntrospector } from 'kysely';
import { SqliteCompiler } from './compilers.js';
import { runSearch } from './sqliteSearch.js';

// `run(sql, parameters)` runs a statement, at once or later.
export function kyselyOver(run) {
  const connection = {
    executeQuery: async (query) => (query.searches?.length ? runSearch(run, query) : run(query.sql, query.parameters)),
  };
  const nothing = async () => {};
  const driver = {
    init: nothing,
    destroy: nothing,
    releaseConnection: nothing,
    acquireConnection: async () => connection,
  };
  return new Kysely({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}
