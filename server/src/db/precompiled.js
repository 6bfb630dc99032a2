import { storedForm } from './compilers.js';

const MOST_REMEMBERED = 2000;
const MOST_NAMED = 300;
// No stored text has this character, so a query's own constants are never taken for stand-ins.
const SLOT = '\0';
const compiledFor = new Map();
const statementNames = new Map();

// Lets PostgreSQL keep its plan for a precompiled query. Names are never reused, so their number is capped.
export const statementNameOf = (sql) => statementNames.get(sql);

function compileAndName(query) {
  const compiled = query.compile();
  if (!statementNames.has(compiled.sql) && statementNames.size < MOST_NAMED) {
    statementNames.set(compiled.sql, `s${statementNames.size}`);
  }
  return compiled;
}

// Building a query costs more than SQLite takes to run it, so the ones that every call uses are built once per `name`.
// `build(slots)` gets a stand-in for each of `values`, and must use them only as values.
export async function runPrecompiled(db, name, values, build) {
  const key = `${db.getExecutor().adapter.constructor.name} ${name}`;
  if (!compiledFor.has(key)) {
    if (compiledFor.size >= MOST_REMEMBERED) compiledFor.clear();
    compiledFor.set(key, compileAndName(build(values.map((_, index) => SLOT + index))));
  }
  const compiled = compiledFor.get(key);
  const parameters = compiled.parameters.map((it) => (it?.[0] === SLOT ? storedForm(values[it.slice(1)]) : it));
  return (await db.getExecutor().executeQuery({ ...compiled, parameters })).rows;
}
