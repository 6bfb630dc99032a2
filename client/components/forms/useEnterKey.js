import { Keyboard, Platform } from 'react-native';
import { useStable } from '../useStable';
import { useReadForm } from './Form';

function inputAfter(fields, name) {
  const later = [...fields.values()].slice([...fields.keys()].indexOf(name) + 1);
  return later.map(({ input }) => input.current).find(Boolean);
}

// The props of a one-line field. In a browser Enter submits. On a phone people press Return to go on or to put the
// keyboard away, which must not save half a record: only a last field that `completes` its form submits it.
export function useEnterKey(name, completes) {
  const { fields, submit } = useReadForm()();
  const onSubmitEditing = useStable(() => {
    if (Platform.OS === 'web') return submit();
    const next = inputAfter(fields, name);
    if (next) return next.focus();
    Keyboard.dismiss();
    return completes && submit();
  });
  if (Platform.OS === 'web') return { onSubmitEditing };
  return { onSubmitEditing, submitBehavior: 'submit', enterKeyHint: completes ? 'go' : 'next' };
}
