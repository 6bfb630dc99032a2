import { PostgresQueryCompiler, SqliteQueryCompiler } from 'kysely';
import { merged } from '#domain/merged.js';

// Objects and arrays are stored as JSON on both databases.
export const storedForm = (value) => (typeof value === 'object' && value !== null ? JSON.stringify(value) : value);

const withJsonValues = (Compiler) =>
  class extends Compiler {
    addParameter(value) {
      super.addParameter(storedForm(value));
    }
  };

export const PostgresCompiler = withJsonValues(PostgresQueryCompiler);

// The columns that a partial index compares with a word. Each holds one of a few words.
export const WORD_COLUMNS = ['channel', 'kind', 'promiseStatus', 'side', 'status', 'type'];

const comparesWithWord = ({ leftOperand, operator, rightOperand: { value } }) =>
  operator.operator === '=' &&
  WORD_COLUMNS.includes(leftOperand.column?.column?.name) &&
  typeof value === 'string' &&
  /^[a-z]+$/i.test(value);

export class SqliteCompiler extends withJsonValues(SqliteQueryCompiler) {
  #searches;

  compileQuery(...query) {
    this.#searches = [];
    return merged(super.compileQuery(...query), { searches: this.#searches });
  }

  // SQLite plans a statement again each time that a value is bound to its limit.
  visitLimit(node) {
    if (Number.isInteger(node.limit.value)) this.append(`limit ${node.limit.value}`);
    else super.visitLimit(node);
  }

  // And each time that one is bound which might let it use a partial index.
  visitBinaryOperation(node) {
    if (!comparesWithWord(node)) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(` = '${node.rightOperand.value}'`);
  }

  // Notes where each search's condition begins, for sqliteSearch.js to narrow it when the statement runs.
  visitRaw(node) {
    if (node.search)
      this.#searches.push({ ...node.search, sqlAt: this.getSql().length, parameterAt: this.numParameters });
    super.visitRaw(node);
  }
}
