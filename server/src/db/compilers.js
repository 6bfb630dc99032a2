import { PostgresQueryCompiler, SqliteQueryCompiler } from 'kysely';

// Objects and arrays are stored as JSON on both databases.
const withJsonValues = (Compiler) =>
  class extends Compiler {
    addParameter(value) {
      super.addParameter(typeof value === 'object' && value !== null ? JSON.stringify(value) : value);
    }
  };

export const PostgresCompiler = withJsonValues(PostgresQueryCompiler);
export const SqliteCompiler = withJsonValues(SqliteQueryCompiler);
