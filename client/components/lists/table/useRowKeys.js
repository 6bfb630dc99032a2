import { useId, useRef } from 'react';
import { focusElement } from '@/platform/keys';
import { useKeys } from '../../useKeys';

// The arrows move the focus through a table's rows, and x ticks the one that has it.
export function useRowKeys({ items, onMove, onTick }) {
  const [prefix, listRef, cursor] = [useId(), useRef(null), useRef(-1)];
  const idOf = (index) => `${prefix}${index}`;

  async function move(step) {
    const index = Math.min(Math.max(cursor.current + step, 0), items.length - 1);
    if (index < 0) return;
    cursor.current = index;
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    // A row far out of sight is not drawn yet.
    if (index < startIndex - 1 || index > endIndex + 1) await listRef.current.scrollToIndex({ index });
    focusElement(idOf(index));
    onMove?.(items[index]);
  }
  useKeys({
    ArrowDown: () => move(1),
    ArrowUp: () => move(-1),
    x: () => items[cursor.current] && onTick?.(items[cursor.current]),
  });
  return {
    listRef,
    restart: () => (cursor.current = -1),
    focusOf: (index) => ({ id: idOf(index), onFocus: () => (cursor.current = index) }),
  };
}
