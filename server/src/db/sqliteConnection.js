import Database from 'better-sqlite3';
import { fastKeys } from './fastKeys.js';

const MOST_STATEMENTS = 1000;
const CACHE_KIB = 6000;
// A log that has grown past this is cut back when it is next reused.
export const USUAL_LOG_BYTES = 64 * 2 ** 20;
const DECODERS = { boolean: Boolean, json_text: JSON.parse };

const encode = (value) => (typeof value === 'boolean' ? Number(value) : value);

const WRITER_PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  // On macOS a plain fsync leaves the data in the drive's cache.
  'fullfsync = ON',
  'foreign_keys = ON',
  // The undo log of savepoints and statements would otherwise be a temporary file.
  'temp_store = MEMORY',
  'wal_autocheckpoint = 2500',
  `journal_size_limit = ${USUAL_LOG_BYTES}`,
];

// Building rows here from arrays is quicker than having the addon build objects.
function rowBuilder(columns) {
  const names = fastKeys(columns.map(({ name }) => name));
  const decoders = columns.map(({ type }) => DECODERS[type]);
  return (values) => {
    const row = {};
    for (let at = 0; at < names.length; at += 1) {
      row[names[at]] = decoders[at] && values[at] !== null ? decoders[at](values[at]) : values[at];
    }
    return row;
  };
}

// One connection, with cached statements. Declared column types tell it which values are booleans or JSON.
export function connect(file, { readonly = false } = {}) {
  const handle = new Database(file, { readonly, timeout: 10_000 });
  for (const pragma of [`cache_size = -${CACHE_KIB}`, ...(readonly ? [] : WRITER_PRAGMAS)]) handle.pragma(pragma);
  const statements = new Map();

  function prepare(sql) {
    const statement = handle.prepare(sql);
    if (statements.size >= MOST_STATEMENTS) statements.clear();
    statements.set(sql, { statement, toRow: statement.reader && rowBuilder(statement.raw().columns()) });
    return statements.get(sql);
  }

  function run(sql, parameters = []) {
    const { statement, toRow } = statements.get(sql) ?? prepare(sql);
    const values = parameters.map(encode);
    if (toRow) return { rows: statement.all(...values).map(toRow) };
    return { rows: [], numAffectedRows: BigInt(statement.run(...values).changes) };
  }

  return { handle, run };
}
