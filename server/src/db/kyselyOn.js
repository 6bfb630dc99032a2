import { DefaultQueryExecutor, Kysely } from 'kysely';

// It only runs queries: transactions and closing are the caller's affair, so it has no driver.
export const kyselyWith = (dialect, executor) => new Kysely({ config: {}, driver: {}, dialect, executor });

// A Kysely in this `dialect` that hands each compiled query to `executeQuery`.
export function kyselyOn(dialect, executeQuery) {
  const connection = { executeQuery };
  const provider = { provideConnection: (use) => use(connection) };
  return kyselyWith(
    dialect,
    new DefaultQueryExecutor(dialect.createQueryCompiler(), dialect.createAdapter(), provider),
  );
}
