import clone from 'lodash/clone';
import get from 'lodash/get';
import setWith from 'lodash/setWith';
import unset from 'lodash/unset';
import { checkInput } from '#domain/validation.js';

const isObject = (value) => typeof value === 'object' && value !== null;
export const isSame = (a, b) =>
  a === b || (isObject(a) && isObject(b) && Object.keys({ ...a, ...b }).every((key) => isSame(a[key], b[key])));
export const isWithin = (path, name) => path === name || path.startsWith(`${name}[`) || path.startsWith(`${name}.`);
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, it]) => [key, change(it, key)]));

// Copies only what lies on the path, so that the other lines keep their identity and are not drawn again.
export function withValue(values, path, value) {
  if (get(values, path) === value) return values;
  const changed = setWith(clone(values), path, value, (part) => clone(part) ?? undefined);
  if (value === undefined) unset(changed, path);
  return changed;
}

// After someone else's save: their values, except where this user has typed.
export const merged = (mine, before, theirs, mergers) =>
  mapValues({ ...theirs, ...mine }, (_, name) => {
    if (isSame(mine[name], before[name])) return theirs[name];
    return mergers?.[name] ? mergers[name](mine[name], before[name], theirs[name]) : mine[name];
  });

export function check({ values, fields }, { schema, prepare, validate, t }) {
  const input = prepare ? prepare(values) : values;
  const { value, problems = {} } = schema ? checkInput(schema, input) : { value: input };
  const unreadable = [...fields].filter(([, field]) => field.problem).map(([path, { problem }]) => [path, t(problem)]);
  const messages = {
    ...validate?.(values),
    ...mapValues(problems, ({ key, params }) => t(key, params)),
    ...Object.fromEntries(unreadable),
  };
  return { value, messages: Object.fromEntries(Object.entries(messages).filter(([, message]) => message)) };
}

// A draft, in which the `clockFields` that nobody changed are as they would be in a new form.
export function withCurrentTimes({ values, base }, { initialValues, clockFields = [] }) {
  const untouched = clockFields.filter((name) => isSame(values[name], base.values[name]));
  const current = Object.fromEntries(untouched.map((name) => [name, initialValues[name]]));
  return { values: { ...values, ...current }, base: { ...base, values: { ...base.values, ...current } } };
}
