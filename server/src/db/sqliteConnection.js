import Database from 'better-sqlite3';

const MOST_STATEMENTS = 1000;
const DECODERS = { boolean: Boolean, json_text: JSON.parse };

const encode = (value) => (typeof value === 'boolean' ? Number(value) : value);

// One connection, with cached statements. Declared column types tell it which values are booleans or JSON.
export function connect(file, { readonly = false } = {}) {
  const handle = new Database(file, { readonly, timeout: 10_000 });
  if (!readonly) ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON'].forEach((it) => handle.pragma(it));
  const statements = new Map();

  function prepare(sql) {
    const statement = handle.prepare(sql);
    const columns = statement.reader ? statement.columns() : [];
    const decoded = columns.map(({ name, type }) => [name, DECODERS[type]]).filter(([, decode]) => decode);
    if (statements.size >= MOST_STATEMENTS) statements.clear();
    statements.set(sql, { statement, decoded });
    return statements.get(sql);
  }

  function run(sql, parameters = []) {
    const { statement, decoded } = statements.get(sql) ?? prepare(sql);
    const values = parameters.map(encode);
    if (!statement.reader) return { rows: [], numAffectedRows: BigInt(statement.run(values).changes) };
    const rows = statement.all(values);
    for (const [name, decode] of decoded) for (const row of rows) if (row[name] !== null) row[name] = decode(row[name]);
    return { rows };
  }

  return { handle, run };
}
