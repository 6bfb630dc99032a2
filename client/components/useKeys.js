import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { watchKeys } from '@/platform/keys';
import { useLayers } from './overlays/layers';

const ALSO_IN_SEARCH = ['ArrowDown', 'ArrowUp'];

const isCovered = ({ layers, question, Cover }) => layers.length > 1 || Boolean(question || Cover);

// Shortcuts of the screen in front, as { n: handler, 'Ctrl+k': handler }. A plain key is left to a field that is being
// typed in, and all of them to an open sheet, unless they are that sheet's own.
export function useKeys(handlers, { inSheet } = {}) {
  const isFocused = useIsFocused();
  const onKey = useEffectEvent((name, place) => {
    const isFree =
      place === 'page' || name.startsWith('Ctrl+') || (place === 'search' && ALSO_IN_SEARCH.includes(name));
    if (!handlers[name] || !isFree || (!inSheet && isCovered(useLayers.getState()))) return false;
    handlers[name]();
    return true;
  });
  useEffect(() => (isFocused ? watchKeys((...key) => onKey(...key)) : undefined), [isFocused]);
}
