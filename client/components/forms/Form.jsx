import { setIn, useFormik } from 'formik';
import { createContext, use, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { checkInput } from '#domain/validation.js';
import { messageOf } from '@/store/toasts';
import { readDraft, useDraft } from './useDraft';

const FormContext = createContext(null);
export const useForm = () => use(FormContext);

const NO_VALUES = {};

const isSame = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);
const isWithin = (path, name) => path === name || path.startsWith(`${name}[`) || path.startsWith(`${name}.`);
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, it]) => [key, change(it, key)]));

// After someone else's save: their values, except where this user has typed.
const merged = (mine, before, theirs, mergers) =>
  mapValues({ ...theirs, ...mine }, (_, name) => {
    if (isSame(mine[name], before[name])) return theirs[name];
    return mergers?.[name] ? mergers[name](mine[name], before[name], theirs[name]) : mine[name];
  });

function useFormState({
  schema,
  initialValues,
  version,
  prepare = (values) => values,
  validate,
  onSubmit,
  draftKey,
  mergers,
}) {
  const { t } = useTranslation('validation');
  const [draft] = useState(() => readDraft(draftKey));
  const [base, setBase] = useState(draft?.base ?? { values: initialValues, version });
  const [errors, setErrors] = useState({});
  const [notice, setNotice] = useState(draft ? { kind: 'restored' } : null);
  const [busy, setBusy] = useState(false);
  const [fields] = useState(() => new Map());
  const isSubmitting = useRef(false);
  // Formik keeps its first initial values, yet copies and compares whichever it is given on every render.
  const [firstValues, setFirstValues] = useState(draft?.values ?? initialValues);
  const formik = useFormik({ initialValues: firstValues, validateOnChange: false });
  const { values, setValues, setFormikState } = formik;
  const isDirty = !isSame(values, base.values);
  const dropDraft = useDraft(draftKey, values, base, isDirty);

  const setValue = useCallback(
    (name, value) => {
      setFirstValues(NO_VALUES);
      setFormikState((state) => ({ ...state, values: setIn(state.values, name, value) }));
      setNotice((shown) => (shown?.kind === 'stale' ? shown : null));
      setErrors((shown) => {
        const kept = Object.entries(shown).filter(([path]) => !isWithin(path, name) && !isWithin(name, path));
        return kept.length === Object.keys(shown).length ? shown : Object.fromEntries(kept);
      });
    },
    [setFormikState],
  );

  function reset(to = initialValues) {
    dropDraft();
    setValues(to);
    setBase({ values: to, version });
    setErrors({});
    setNotice(null);
  }

  // A newer record arrives. An untouched form follows it; one with typing takes it in once the user has been told.
  const mayFollow = version !== base.version && !busy && (!isDirty || notice?.kind === 'stale');
  useEffect(() => {
    if (!mayFollow) return;
    setValues(merged(values, base.values, initialValues, mergers));
    setBase({ values: initialValues, version }); // eslint-disable-line react-hooks/set-state-in-effect
  }, [mayFollow, values, base, initialValues, version, setValues, mergers]);

  function refuse(messages) {
    const homeless = Object.keys(messages).find((path) => !fields.has(path));
    setErrors(messages);
    setNotice(homeless === undefined ? { kind: 'fields' } : { kind: 'error', message: messages[homeless] });
    [...fields].find(([path]) => path in messages)?.[1].input.current?.focus();
  }

  function check() {
    const input = prepare(values);
    const { value, problems = {} } = schema ? checkInput(schema, input) : { value: input };
    const unreadable = [...fields]
      .filter(([, field]) => field.problem)
      .map(([path, { problem }]) => [path, t(problem)]);
    const messages = {
      ...validate?.(values),
      ...mapValues(problems, ({ key, params }) => t(key, params)),
      ...Object.fromEntries(unreadable),
    };
    return { value, messages: Object.fromEntries(Object.entries(messages).filter(([, message]) => message)) };
  }

  async function submit(intent) {
    if (isSubmitting.current) return;
    const { value, messages } = check();
    if (Object.keys(messages).length) return refuse(messages);
    isSubmitting.current = true;
    setBusy(true);
    setErrors({});
    setNotice(null);
    try {
      let wasReset = false;
      const helpers = { values, intent, reset: (to) => ((wasReset = true), reset(to)) };
      await onSubmit(base.version ? { ...value, version: base.version } : value, helpers);
      dropDraft();
      if (!wasReset) setBase((before) => ({ ...before, values }));
    } catch (error) {
      if (!error.isApiError) console.error(error);
      error.isShown = true;
      if (Object.keys(error.fields ?? {}).length) refuse(error.fields);
      else setNotice(error.code === 'staleVersion' ? { kind: 'stale' } : { kind: 'error', message: messageOf(error) });
    } finally {
      isSubmitting.current = false;
      setBusy(false);
    }
  }

  return { values, setValue, errors, notice, busy, isDirty, isAtRisk: isDirty && !draftKey, submit, reset, fields };
}

// Draws nothing itself: it gives its fields, its SubmitButton and useForm() their state.
export function Form({ children, ...options }) {
  const form = useFormState(options);
  return <FormContext value={form}>{typeof children === 'function' ? children(form) : children}</FormContext>;
}
