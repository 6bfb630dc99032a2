import { PostgresAdapter, PostgresIntrospector, sql } from 'kysely';
import { PostgresCompiler } from './compilers.js';

export const DIALECT = {
  createAdapter: () => new PostgresAdapter(),
  createQueryCompiler: () => new PostgresCompiler(),

  // Kysely's own lists the tables of every schema, which may be another program's and have the names of ours.
  createIntrospector(db) {
    async function getTables() {
      const [{ own }] = (await sql`select current_schema() as own`.execute(db)).rows;
      return (await new PostgresIntrospector(db).getTables()).filter(({ schema }) => schema === own);
    }
    return { getTables };
  },
};
