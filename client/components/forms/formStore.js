import { setIn } from 'formik';
import { createStore } from 'zustand';
import { checkInput } from '#domain/validation.js';
import { messageOf } from '@/store/toasts';
import { readDraft } from './useDraft';

const isObject = (value) => typeof value === 'object' && value !== null;
export const isSame = (a, b) =>
  a === b || (isObject(a) && isObject(b) && Object.keys({ ...a, ...b }).every((key) => isSame(a[key], b[key])));
const isWithin = (path, name) => path === name || path.startsWith(`${name}[`) || path.startsWith(`${name}.`);
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, it]) => [key, change(it, key)]));

// After someone else's save: their values, except where this user has typed.
const merged = (mine, before, theirs, mergers) =>
  mapValues({ ...theirs, ...mine }, (_, name) => {
    if (isSame(mine[name], before[name])) return theirs[name];
    return mergers?.[name] ? mergers[name](mine[name], before[name], theirs[name]) : mine[name];
  });

function check({ values, fields }, { schema, prepare, validate, t }) {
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

// A store, as a context that changed with each keystroke would make React visit everything inside the form.
// `configure` hands it the Form's current props.
export function createFormStore(options) {
  const { initialValues, version, draftKey } = options;
  const draft = readDraft(draftKey);
  const store = createStore(() => ({
    errors: {},
    notice: null,
    busy: false,
    fields: new Map(),
    setValue,
    submit,
    reset,
  }));
  change(
    draft
      ? { ...draft, notice: { kind: 'restored' } }
      : { values: initialValues, base: { values: initialValues, version } },
  );

  function change(changes) {
    const { values, base } = { ...store.getState(), ...changes };
    const isDirty = !isSame(values, base.values);
    store.setState({ ...changes, isDirty, isAtRisk: isDirty && !draftKey });
  }

  function setValue(name, value) {
    const { values, notice, errors } = store.getState();
    const kept = Object.entries(errors).filter(([path]) => !isWithin(path, name) && !isWithin(name, path));
    change({
      values: setIn(values, name, value),
      notice: notice?.kind === 'stale' ? notice : null,
      errors: kept.length === Object.keys(errors).length ? errors : Object.fromEntries(kept),
    });
  }

  function reset(values = options.initialValues) {
    options.dropDraft();
    change({ values, base: { values, version: options.version }, errors: {}, notice: null });
  }

  function follow() {
    const [{ values, base }, { initialValues, version, mergers }] = [store.getState(), options];
    change({ values: merged(values, base.values, initialValues, mergers), base: { values: initialValues, version } });
  }

  function refuse(errors) {
    const { fields } = store.getState();
    const homeless = Object.keys(errors).find((path) => !fields.has(path));
    change({
      errors,
      notice: homeless === undefined ? { kind: 'fields' } : { kind: 'error', message: errors[homeless] },
    });
    [...fields].find(([path]) => path in errors)?.[1].input.current?.focus();
  }

  function showFailure(error) {
    if (!error.isApiError) console.error(error);
    error.isShown = true;
    if (Object.keys(error.fields ?? {}).length) return refuse(error.fields);
    change({
      notice: error.code === 'staleVersion' ? { kind: 'stale' } : { kind: 'error', message: messageOf(error) },
    });
  }

  async function submit(intent, askFirst = store.getState().askFirst) {
    const { values, base, busy } = store.getState();
    if (busy) return;
    const { value, messages } = check(store.getState(), options);
    if (Object.keys(messages).length) return refuse(messages);
    if (askFirst) return (await askFirst()) && submit(intent, null);
    change({ busy: true, errors: {}, notice: null });
    try {
      let wasReset = false;
      const helpers = { values, intent, reset: (to) => ((wasReset = true), reset(to)) };
      await options.onSubmit(base.version ? { ...value, version: base.version } : value, helpers);
      options.dropDraft();
      if (!wasReset) change({ base: { ...base, values } });
    } catch (error) {
      showFailure(error);
    } finally {
      change({ busy: false });
    }
  }

  return { store, follow, configure: (current) => void (options = current) };
}
