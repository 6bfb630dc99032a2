import { createContext, use, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useOnline } from '@/store';
import { createFormStore } from './formStore';
import { useDraft } from './useDraft';
import { isSame } from './values';

const NO_FORM = createStore(() => null);
const FormContext = createContext(NO_FORM);

// With `select`, the caller is drawn again only when its answer changes, or a part of it if that is an object or a list.
export const useForm = (select = (form) => form) => useStore(use(FormContext), useShallow(select));

const AFTER_PAINT = 50;

// What `select` makes of the values, a moment after they change: for sums, which should not hold up the typed character.
export function useLateValue(select) {
  const store = use(FormContext);
  const [value, setValue] = useState(() => select(store.getState().values));
  const catchUp = useEffectEvent(() => {
    const next = select(store.getState().values);
    if (!isSame(next, value)) setValue(next);
  });
  useEffect(() => {
    let timer = setTimeout(() => catchUp());
    const unsubscribe = store.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(() => catchUp(), AFTER_PAINT);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store]);
  return value;
}

// For handlers: a function that answers the form as it then stands. The caller is not drawn again.
export const useReadForm = () => use(FormContext).getState;

// `ask(form, intent)` runs before a valid form is submitted. It may change values, and answers whether to go on.
// An `early` one comes before the form's others.
export function useAskFirst(ask, { early = false } = {}) {
  const store = use(FormContext);
  const askFirst = useEffectEvent(ask);
  useEffect(() => {
    const own = (intent) => askFirst(store.getState(), intent);
    const others = () => (store.getState().questions ?? []).filter((it) => it !== own);
    store.setState({ questions: early ? [own, ...others()] : [...others(), own] });
    return () => store.setState({ questions: others() });
  }, [store, early]);
}

// Draws nothing itself: it gives its fields, its SubmitButton and useForm() their state.
export function Form({ children, ...options }) {
  const { t } = useTranslation('validation');
  const [{ store, configure, follow, keepDraft, learnOutcome, leave }] = useState(() => createFormStore(options));
  const form = useStore(store);
  const { values, base, isDirty, busy, notice } = form;
  const online = useOnline();
  useDraft(keepDraft, values, base);
  useLayoutEffect(() => configure({ ...options, t }));
  useEffect(() => void (online && learnOutcome()), [online, learnOutcome]);
  useEffect(() => leave, [leave]);

  // A newer record arrives. An untouched form follows it; one with typing takes it in once the user has been told.
  const mayFollow = options.version !== base.version && !busy && (!isDirty || notice?.kind === 'stale');
  useEffect(() => void (mayFollow && follow()), [mayFollow, follow, options.version]);

  return <FormContext value={store}>{typeof children === 'function' ? children(form) : children}</FormContext>;
}
