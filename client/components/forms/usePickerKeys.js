import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useKeys } from '../useKeys';

// In a picker's search the arrows mark a row, and Enter takes it: after the answer to all that was typed has come.
export function usePickerKeys({ text, q, query, onPick }) {
  const [listRef, { items = [] }] = [useRef(null), query];
  const [mark, setMark] = useState({ text, index: 0, isEntered: false });
  if (mark.text !== text) setMark({ text, index: 0, isEntered: false });

  function move(step) {
    const index = Math.min(Math.max(mark.index + step, 0), items.length - 1);
    if (index < 0) return;
    setMark({ ...mark, index });
    listRef.current.scrollToIndex({ index, viewPosition: 0.5 });
  }
  useKeys({ ArrowDown: () => move(1), ArrowUp: () => move(-1) }, { inSheet: true });

  const isReady = mark.isEntered && text.trim() === q && !query.isFetching;
  const take = useEffectEvent(() => onPick(items[mark.index]));
  useEffect(() => void (isReady && take()), [isReady]);
  return { listRef, marked: mark.index, enter: () => setMark({ ...mark, isEntered: true }) };
}
