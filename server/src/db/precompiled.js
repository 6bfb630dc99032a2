import { merged } from '#domain/merged.js';
import { storedForm } from './compilers.js';

const MOST_REMEMBERED = 2000;
const MOST_NAMED = 300;
// No stored text has this character, so a query's own constants are never taken for stand-ins.
const SLOT = '\0';
const statementNames = new Map();
let remembered = { count: 0, next: new Map() };

// Lets PostgreSQL keep its plan for a precompiled query. Names are never reused, so their number is capped.
export const statementNameOf = (sql) => statementNames.get(sql);

function compileAndName(query) {
  const compiled = query.compile();
  if (!statementNames.has(compiled.sql) && statementNames.size < MOST_NAMED) {
    statementNames.set(compiled.sql, `s${statementNames.size}`);
  }
  return compiled;
}

// Queries are kept in a tree, by database, name and each key in turn: quicker than spelling all that as one text.
function branch(node, step) {
  return node.next.get(step) ?? node.next.set(step, { next: new Map(), query: null }).get(step);
}

function prepare(values, build) {
  const slots = Object.keys(values).flatMap((key) => (values[key] === undefined ? [] : [[key, SLOT + key]]));
  const compiled = compileAndName(build(Object.fromEntries(slots), SLOT));
  return { compiled, keys: compiled.parameters.map((it) => (it?.[0] === SLOT ? it.slice(1) : null)) };
}

// Building a query costs more than SQLite takes to run it, so the ones that every call uses are built once for each
// `name` and set of keys. `build(values, workspaceId)` gets stand-ins for both, and must use them only as values.
// A caller who only wants to `check(rows)` gets no rows, and on PostgreSQL does not wait for them.
export async function runPrecompiled(db, name, values, build, workspaceId, check) {
  if (remembered.count >= MOST_REMEMBERED) remembered = { count: 0, next: new Map() };
  const executor = db.getExecutor();
  let node = branch(branch(remembered, executor.adapter.constructor), name);
  for (const key of Object.keys(values)) if (values[key] !== undefined) node = branch(node, key);
  if (!node.query) {
    remembered.count += 1;
    node.query = prepare(values, build);
  }
  const { compiled, keys } = node.query;
  const parameters = keys.map((key, at) => {
    if (key === null) return compiled.parameters[at];
    return key === '' ? workspaceId : storedForm(values[key]);
  });
  const query = merged(compiled, { parameters, check });
  const { rows } = await executor.provideConnection((connection) => connection.executeQuery(query));
  return check ? check(rows) : rows;
}
