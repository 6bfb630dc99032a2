import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { accountStorage } from '@/store';

const SAVE_AFTER = 300;
const nameOf = (draftKey) => `draft:${draftKey}`;

export const readDraft = (draftKey) => (draftKey ? accountStorage.get(nameOf(draftKey)) : undefined);

const forgetDraft = (draftKey) => accountStorage.remove(nameOf(draftKey));

// Keeps `values` on the device while they differ from `base`. Answers a function that drops what is kept.
export function useDraft(draftKey, values, base, isDirty) {
  const unsaved = useRef(null);

  useEffect(() => {
    if (!draftKey) return undefined;
    unsaved.current = () => (isDirty ? accountStorage.set(nameOf(draftKey), { values, base }) : forgetDraft(draftKey));
    const timer = setTimeout(() => unsaved.current?.(), SAVE_AFTER);
    return () => clearTimeout(timer);
  }, [draftKey, values, base, isDirty]);

  // Leaving the screen or the app, or reloading the page, does not wait for the pause.
  useEffect(() => {
    const keep = () => unsaved.current?.();
    const listener = AppState.addEventListener('change', keep);
    return () => {
      listener.remove();
      keep();
    };
  }, []);

  return () => {
    unsaved.current = null;
    forgetDraft(draftKey);
  };
}
