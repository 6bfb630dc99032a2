import { createStore } from 'zustand';
import { beginSubmission, outcomeOf } from '@/api/submission';
import { messageOf } from '@/store/toasts';
import { hasDoubt, submissionOf } from './attempts';
import { draftPlace } from './useDraft';
import { check, isSame, isWithin, merged, withCurrentTimes, withValue } from './values';

const NOTICE_OF_CODE = { staleVersion: 'stale', idempotencyKeyReused: 'savedEarlier' };

function startOf(draft, options) {
  const { initialValues: values, version } = options;
  if (!draft) return { values, base: { values, version } };
  if (draft.attempts) return { ...draft, isInDoubt: true, notice: { kind: 'unanswered' } };
  return { ...withCurrentTimes(draft, options), notice: { kind: 'restored' } };
}

// A store, as a context that changed with each keystroke would make React visit everything inside the form.
// `configure` hands it the Form's current props.
export function createFormStore(options) {
  const { draftKey } = options;
  const place = draftPlace(options);
  const draft = place.read();
  let valuesAtOpening;
  let endSubmission = () => {};
  const store = createStore(() => ({
    errors: {},
    notice: null,
    busy: false,
    attempts: {},
    isInDoubt: false,
    holdsSecret: false,
    fields: new Map(),
    setValue,
    submit,
    reset,
    markSecret: () => change({ holdsSecret: true }),
  }));
  const keepDraft = () => place.keep(store.getState());
  change(startOf(draft, options));

  function change(changes) {
    const { values, base } = { ...store.getState(), ...changes };
    const isDirty = !isSame(values, base.values);
    store.setState({ ...changes, isDirty, isAtRisk: isDirty && !draftKey });
  }

  // Written at once, as the app may be gone before the answer comes.
  function changeAndKeep(changes) {
    change({ isInDoubt: hasDoubt(changes.attempts), ...changes });
    keepDraft();
  }

  function setValue(name, value) {
    const { values, notice, errors } = store.getState();
    const kept = Object.entries(errors).filter(([path]) => !isWithin(path, name) && !isWithin(name, path));
    change({
      values: withValue(values, name, value),
      notice: notice?.kind === 'stale' ? notice : null,
      errors: kept.length === Object.keys(errors).length ? errors : Object.fromEntries(kept),
    });
  }

  function reset(values = options.initialValues) {
    changeAndKeep({ values, base: { values, version: options.version }, attempts: {}, errors: {}, notice: null });
  }

  // A draft whose save got no answer asks the server what became of it. Its keys stay until it is saved or dropped.
  async function learnOutcome() {
    const { attempts, values, isInDoubt } = store.getState();
    valuesAtOpening ??= values;
    if (!isInDoubt || attempts !== draft?.attempts) return;
    const outcome = await outcomeOf(Object.values(attempts));
    const now = store.getState();
    if (outcome === 'unknown' || now.busy || now.attempts !== attempts) return;
    if (outcome === 'unsaved') return change({ isInDoubt: false, notice: { kind: 'restored' } });
    const hasLaterTyping = !isSame(draft.values, draft.sentValues) || now.values !== valuesAtOpening;
    if (!hasLaterTyping) reset();
    change({ notice: { kind: hasLaterTyping ? 'savedEarlier' : 'saved' } });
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
    change({ notice: { kind: NOTICE_OF_CODE[error.code] ?? 'error', message: messageOf(error) } });
  }

  async function submit(intent, [ask, ...later] = store.getState().questions ?? []) {
    const { values, base, busy } = store.getState();
    if (busy) return;
    const { value, messages } = check(store.getState(), options);
    if (Object.keys(messages).length) return refuse(messages);
    if (ask) return (await ask(intent)) && submit(intent, later);
    change({ busy: true, errors: {}, notice: null });
    endSubmission = beginSubmission(submissionOf(store.getState, changeAndKeep));
    try {
      let wasReset = false;
      const helpers = { values, intent, reset: (to) => ((wasReset = true), reset(to)) };
      await options.onSubmit(base.version ? { ...value, version: base.version } : value, helpers);
      changeAndKeep({ attempts: {}, ...(!wasReset && { base: { ...base, values } }) });
    } catch (error) {
      showFailure(error);
    } finally {
      endSubmission();
      change({ busy: false });
    }
  }

  return {
    store,
    follow,
    keepDraft,
    learnOutcome,
    leave: () => endSubmission(),
    configure: (current) => void (options = current),
  };
}
