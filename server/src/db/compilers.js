import { PostgresQueryCompiler, SqliteQueryCompiler } from 'kysely';
import { candidateRows } from './sqliteSearch.js';

// Objects and arrays are stored as JSON on both databases.
export const storedForm = (value) => (typeof value === 'object' && value !== null ? JSON.stringify(value) : value);

const withJsonValues = (Compiler) =>
  class extends Compiler {
    addParameter(value) {
      super.addParameter(storedForm(value));
    }
  };

export const PostgresCompiler = withJsonValues(PostgresQueryCompiler);

export class SqliteCompiler extends withJsonValues(SqliteQueryCompiler) {
  #run;

  constructor(run) {
    super();
    this.#run = run;
  }

  // SQLite plans a statement again each time that a value is bound to its limit.
  visitLimit(node) {
    if (Number.isInteger(node.limit.value)) this.append(`limit ${node.limit.value}`);
    else super.visitLimit(node);
  }

  // SQLite's planner cannot tell a rare word from a common one, so the search index is asked first.
  visitRaw(node) {
    const candidates = node.search && candidateRows(this.#run, node.search);
    if (candidates) {
      this.append(`"${node.search.alias}".rowid in (select value from json_each(`);
      this.appendValue(candidates);
      this.append(')) and ');
    }
    super.visitRaw(node);
  }
}
