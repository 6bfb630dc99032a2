import { useNavigation, useRoute } from 'expo-router';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { useEffect, useEffectEvent, useRef } from 'react';

// The screen's own part of the address, and a function that changes some of it. A blank value is taken out.
export function useAddress() {
  const [{ params }, navigation] = [useRoute(), useNavigation()];
  const change = (changes) => navigation.setParams(mapValues(changes, (value) => value || undefined));
  return [pickBy(params, (value) => typeof value === 'string'), change];
}

// What the table's headings have chosen, to pass on to the list's query.
// A screen whose `columns` change names them, and then an order by any other is dropped.
export function useSorting(columns) {
  const [{ sort, direction }] = useAddress();
  return !columns || columns.some((column) => column?.key === sort) ? { sort, direction } : {};
}

// For state that a screen keeps itself: it starts from the address, and the address then follows it.
export function useKeptInAddress(name, text, restore) {
  const [address, change] = useAddress();
  const written = useRef(text);
  const start = useEffectEvent(() => address[name] && address[name] !== text && restore(address[name]));
  const write = useEffectEvent(() => change({ [name]: text }));
  useEffect(() => void start(), []);
  useEffect(() => {
    if (written.current !== text) write();
    written.current = text;
  }, [text]);
}
