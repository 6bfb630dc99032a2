import { memo, useCallback, useLayoutEffect, useRef } from 'react';

// A keystroke draws everything that reads the form. These two keep that cheap in a long one.

const isUnchanged = ({ on: before }, { on: now }) =>
  before.length === now.length && now.every((value, at) => Object.is(value, before[at]));

// Calls its child function again only when a value in `on` changes. Give what it draws handlers from `useStable`.
export const Redraw = memo(function Redraw({ children }) {
  return children();
}, isUnchanged);

// A function that never changes, and always calls the latest `handler`.
export function useStable(handler) {
  const latest = useRef(handler);
  useLayoutEffect(() => void (latest.current = handler));
  return useCallback((...input) => latest.current(...input), []);
}
