import { Kysely } from 'kysely';

const nothing = async () => {};

// A Kysely in this `dialect` that hands each compiled query to `executeQuery`. Transactions are the caller's affair.
export function kyselyOn(dialect, executeQuery) {
  const connection = { executeQuery };
  const driver = {
    init: nothing,
    destroy: nothing,
    releaseConnection: nothing,
    acquireConnection: async () => connection,
  };
  return new Kysely({ dialect: { ...dialect, createDriver: () => driver } });
}
