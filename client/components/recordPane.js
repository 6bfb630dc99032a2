import { useLocalSearchParams } from 'expo-router';
import { createContext, use } from 'react';

// { id, close } for a screen that is drawn beside its list.
export const RecordPane = createContext(null);

// The id of the record that a screen shows, on its own route or beside its list.
export function useRecordId() {
  const [pane, { id }] = [use(RecordPane), useLocalSearchParams()];
  return pane?.id ?? id;
}

let closeShown = null;

// While a record is in front beside its list, going back closes it. Answers the function that ends this.
export function closeOnBack(close) {
  closeShown = close;
  return () => void (closeShown === close && (closeShown = null));
}

export function closeRecordPane() {
  closeShown?.();
  return Boolean(closeShown);
}
