import { SqliteAdapter, SqliteIntrospector } from 'kysely';
import { SqliteCompiler } from './compilers.js';
import { kyselyOn } from './kyselyOn.js';
import { runSearch } from './sqliteSearch.js';

const DIALECT = {
  createAdapter: () => new SqliteAdapter(),
  createQueryCompiler: () => new SqliteCompiler(),
  createIntrospector: (db) => new SqliteIntrospector(db),
};

// `run(sql, parameters)` runs a statement, at once or later.
export const kyselyOver = (run) =>
  kyselyOn(DIALECT, async (query) =>
    query.searches?.length ? runSearch(run, query) : run(query.sql, query.parameters),
  );
