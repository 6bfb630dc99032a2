import { PostgresQueryCompiler, SqliteQueryCompiler } from 'kysely';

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
  #candidates;
  #searches;

  // `candidates` maps a search to the rows that its index found. Without them the statement is as right, but slower.
  constructor(candidates = new Map()) {
    super();
    this.#candidates = candidates;
  }

  compileQuery(...query) {
    this.#searches = [];
    return { ...super.compileQuery(...query), searches: this.#searches };
  }

  // SQLite plans a statement again each time that a value is bound to its limit.
  visitLimit(node) {
    if (Number.isInteger(node.limit.value)) this.append(`limit ${node.limit.value}`);
    else super.visitLimit(node);
  }

  visitRaw(node) {
    if (node.search) this.#searches.push(node.search);
    const candidates = this.#candidates.get(node.search);
    if (candidates) {
      this.append(`"${node.search.alias}".rowid in (select value from json_each(`);
      this.appendValue(candidates);
      this.append(')) and ');
    }
    super.visitRaw(node);
  }
}
