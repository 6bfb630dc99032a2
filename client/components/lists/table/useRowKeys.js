import { useEffect, useId, useRef } from 'react';
import { focusElement } from '@/platform/keys';
import { useKeys } from '../../useKeys';

// The arrows move the focus through a table's rows, and x ticks the one that has it. A new `order` starts at the top.
export function useRowKeys({ items, order, onMove, onTick }) {
  const [prefix, listRef, cursorRef] = [useId(), useRef(null), useRef(-1)];
  const idOf = (index) => `${prefix}${index}`;

  useEffect(() => void (cursorRef.current = -1), [order, cursorRef]);

  async function move(step) {
    const index = Math.min(Math.max(cursorRef.current + step, 0), items.length - 1);
    if (index < 0) return;
    cursorRef.current = index;
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    // A row far out of sight is not drawn yet.
    if (index < startIndex - 1 || index > endIndex + 1) await listRef.current.scrollToIndex({ index });
    focusElement(idOf(index));
    onMove?.(items[index]);
  }
  useKeys({
    ArrowDown: () => move(1),
    ArrowUp: () => move(-1),
    x: () => items[cursorRef.current] && onTick?.(items[cursorRef.current]),
  });
  return {
    listRef,
    restart: () => (cursorRef.current = -1),
    focusOf: (index) => ({ id: idOf(index), onFocus: () => (cursorRef.current = index) }),
  };
}
