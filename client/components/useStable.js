import { useCallback, useLayoutEffect, useRef } from 'react';

// A function that never changes, and always calls the latest `handler`.
export function useStable(handler) {
  const latest = useRef(handler);
  useLayoutEffect(() => void (latest.current = handler));
  return useCallback((...input) => latest.current(...input), []);
}
