import { ValidationError } from 'yup';
import { narrowedSchema } from './narrowedSchema.js';

const isPlainObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

function tidyText(schema, value) {
  const { blank, verbatim, canonical } = schema.spec.meta ?? {};
  const text = typeof value === 'string' && !verbatim ? value.trim() : value;
  if (canonical && text && typeof text === 'string') return canonical(text);
  return (text === '' || text === null) && blank !== undefined ? blank : text;
}

// Drops unknown keys and trims text. It converts nothing, as yup's own casting reads "1 0" as 10.
// `names` collects the fields that are there.
function tidy(schema, value, names) {
  if (schema.type === 'string') return tidyText(schema, value);
  if (schema.type === 'array' && Array.isArray(value)) {
    // One entry past the limit is enough to refuse the list.
    return value.slice(0, schema.spec.meta.most + 1).map((entry) => tidy(schema.innerType, entry, names));
  }
  if (schema.type !== 'object' || !isPlainObject(value)) return value;
  const known = {};
  for (const name in schema.fields) {
    if (value[name] === undefined) continue;
    names.add(name);
    known[name] = tidy(schema.fields[name], value[name], names);
  }
  return known;
}

// Answers { value }, or { problems } by path, each a key of the `validation` strings with its params.
export function checkInput(schema, input) {
  const names = new Set();
  const value = tidy(schema, input, names);
  try {
    narrowedSchema(schema, names).validateSync(value, { strict: true, abortEarly: false, disableStackTrace: true });
    return { value };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const problems = {};
    for (const { path, errors } of error.inner) {
      const [problem] = errors;
      problems[path ?? ''] ??= typeof problem === 'string' ? { key: problem, params: {} } : problem;
    }
    return { problems };
  }
}
