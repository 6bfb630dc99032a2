import { memoize } from './memoize.js';

const passesWhenAbsent = ({ spec, deps, tests }) =>
  spec.optional && deps.length === 0 && tests.every((test) => test.OPTIONS.skipAbsent);

function narrow(schema, names) {
  if (schema.type === 'array') return schema.of(narrow(schema.innerType, names));
  if (schema.type !== 'object') return schema;
  const kept = Object.entries(schema.fields).filter(([name, field]) => names.has(name) || !passesWhenAbsent(field));
  return schema.pick([]).shape(Object.fromEntries(kept.map(([name, field]) => [name, narrow(field, names)])));
}

const schemasFor = memoize(() => new WeakMap());

// The same schema, for a value that holds only fields of these names at any depth. Most inputs leave most fields out,
// and yup takes as long over those as over the rest.
export function narrowedSchema(schema, names) {
  const built = schemasFor(...names);
  if (!built.has(schema)) built.set(schema, narrow(schema, names));
  return built.get(schema);
}
