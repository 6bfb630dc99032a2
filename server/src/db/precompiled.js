import { storedForm } from './compilers.js';

const MOST_REMEMBERED = 2000;
// No stored text has this character, so a query's own constants are never taken for stand-ins.
const SLOT = '\0';
const compiledFor = new Map();

// Building a query costs more than SQLite takes to run it, so the ones that every call uses are built once per `name`.
// `build(slots)` gets a stand-in for each of `values`, and must use them only as values.
export async function runPrecompiled(db, name, values, build) {
  const key = `${db.getExecutor().adapter.constructor.name} ${name}`;
  if (!compiledFor.has(key)) {
    if (compiledFor.size >= MOST_REMEMBERED) compiledFor.clear();
    compiledFor.set(key, build(values.map((_, index) => SLOT + index)).compile());
  }
  const compiled = compiledFor.get(key);
  const parameters = compiled.parameters.map((it) => (it?.[0] === SLOT ? storedForm(values[it.slice(1)]) : it));
  return (await db.getExecutor().executeQuery({ ...compiled, parameters })).rows;
}
