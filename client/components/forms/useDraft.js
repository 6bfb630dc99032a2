import { useEffect } from 'react';
import { AppState } from 'react-native';
import { accountStorage } from '@/store';
import { hasDoubt } from './attempts';

const SAVE_AFTER = 300;

// Where a form's typing is kept: on the device with a `draftKey`, and in memory with a `memoryKey`.
export function draftPlace({ draftKey, memoryKey }) {
  const name = draftKey ? `draft:${draftKey}` : memoryKey && `typing:${memoryKey}`;
  return {
    read: () => accountStorage.get(name),
    keep({ values, base, attempts, sentValues, isDirty, holdsSecret }) {
      if (!name) return;
      const isUnsettled = hasDoubt(attempts);
      if (holdsSecret || !(isDirty || isUnsettled)) return accountStorage.remove(name);
      accountStorage[draftKey ? 'set' : 'hold'](name, { values, base, ...(isUnsettled && { attempts, sentValues }) });
    },
  };
}

// Calls `keepDraft` after a pause in the typing. Leaving the screen or the app, or reloading the page, does not wait.
export function useDraft(keepDraft, values, base) {
  useEffect(() => {
    const timer = setTimeout(keepDraft, SAVE_AFTER);
    return () => clearTimeout(timer);
  }, [keepDraft, values, base]);

  useEffect(() => {
    const listener = AppState.addEventListener('change', keepDraft);
    return () => {
      listener.remove();
      keepDraft();
    };
  }, [keepDraft]);
}
