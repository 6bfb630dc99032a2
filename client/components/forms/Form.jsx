import { getIn } from 'formik';
import { createContext, use, useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createFormStore } from './formStore';
import { useDraft } from './useDraft';

const NO_FORM = createStore(() => null);
const FormContext = createContext(NO_FORM);

// With `select`, the caller is drawn again only when its answer changes, or a part of it if that is an object or a list.
export const useForm = (select = (form) => form) => useStore(use(FormContext), useShallow(select));

const AFTER_PAINT = 50;

// One of the values, a moment after it changes: for sums, which should not hold up the typed character.
export function useLateValue(name) {
  const store = use(FormContext);
  const [value, setValue] = useState(() => getIn(store.getState().values, name));
  useEffect(() => {
    let timer;
    function catchUpSoon() {
      clearTimeout(timer);
      timer = setTimeout(() => setValue(getIn(store.getState().values, name)), AFTER_PAINT);
    }
    catchUpSoon();
    const unsubscribe = store.subscribe(catchUpSoon);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, name]);
  return value;
}

// For handlers: a function that answers the form as it then stands. The caller is not drawn again.
export const useReadForm = () => use(FormContext).getState;

// Draws nothing itself: it gives its fields, its SubmitButton and useForm() their state.
export function Form({ children, ...options }) {
  const { t } = useTranslation('validation');
  const [{ store, configure, follow }] = useState(() => createFormStore(options));
  const form = useStore(store);
  const { values, base, isDirty, busy, notice } = form;
  const dropDraft = useDraft(options.draftKey, values, base, isDirty);
  useLayoutEffect(() => configure({ ...options, t, dropDraft }));

  // A newer record arrives. An untouched form follows it; one with typing takes it in once the user has been told.
  const mayFollow = options.version !== base.version && !busy && (!isDirty || notice?.kind === 'stale');
  useEffect(() => void (mayFollow && follow()), [mayFollow, follow, options.version]);

  return <FormContext value={store}>{typeof children === 'function' ? children(form) : children}</FormContext>;
}
