import { useRef, useState } from 'react';
import { refreshAll } from '@/api';
import { messageOf } from '@/store/toasts';

// The options of a write that is made for each of many rows: the run reports, and reads again, once for all of them.
export const ONE_OF_MANY = { quiet: true, warn: false, refresh: false };

// Does an action's `each` to one row after another. A row that fails leaves the others done.
// `onEnd` gets the rows that are not done.
export function useRun(onEnd) {
  const [run, setRun] = useState(null);
  const isStopped = useRef(false);

  async function start({ label, whyNot, each }, rows, values) {
    isStopped.current = false;
    const [done, failures] = [[], []];
    const report = (isOver) => setRun({ label, all: rows.length, done: done.length, failures: [...failures], isOver });
    for (const row of rows) {
      if (isStopped.current) break;
      report(false);
      try {
        const reason = whyNot?.(row) || (await each(row, values))?.whyNot;
        if (reason) failures.push({ row, reason });
        else done.push(row);
      } catch (error) {
        failures.push({ row, reason: Object.values(error.fields ?? {})[0] ?? messageOf(error) });
      }
    }
    report(true);
    onEnd(rows.filter((row) => !done.includes(row)));
    refreshAll();
  }
  return { run, start, close: () => (run.isOver ? setRun(null) : (isStopped.current = true)) };
}
