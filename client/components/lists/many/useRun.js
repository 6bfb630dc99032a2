import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { groupBy } from '#domain/groupBy.js';
import { mayHaveRun, refreshAll } from '@/api';
import { messageOf } from '@/store/toasts';

// The options of a write that is made for each of many rows: the run reports, and reads again, once for all of them.
export const ONE_OF_MANY = { quiet: true, warn: false, refresh: false, ofMany: true };

// Answers a function that says why one of the rows was not done.
async function attempt({ each, eachGroup }, rows, values) {
  if (eachGroup) return eachGroup(rows, values);
  const answer = await each(rows[0], values);
  return () => answer?.whyNot;
}

const refusedBy = (error) => () => Object.values(error.fields ?? {})[0] ?? messageOf(error);

// After a lost answer the call goes out once more, with its key, to learn what became of it.
async function perform(call, t) {
  try {
    return await call();
  } catch (error) {
    if (!mayHaveRun(error)) return refusedBy(error);
    return call().catch((again) => (again.status ? refusedBy(again) : () => t('many.inDoubt')));
  }
}

// Does an action to one row, or one group of rows, after another. A row that fails leaves the others done.
// `onEnd` gets the rows that are not done.
export function useRun(onEnd) {
  const [run, setRun] = useState(null);
  const [{ t }, isStopped] = [useTranslation(), useRef(false)];

  async function start(action, rows, values) {
    const { label, whyNot, groupOf = ({ id }) => id } = action;
    isStopped.current = false;
    const [done, failures] = [[], []];
    const report = (isOver) => setRun({ label, all: rows.length, done: done.length, failures: [...failures], isOver });
    for (const group of groupBy(rows, groupOf).values()) {
      if (isStopped.current) break;
      report(false);
      const fit = group.filter((row) => !whyNot?.(row));
      const reasonOf = fit.length ? await perform(() => attempt(action, fit, values), t) : null;
      for (const row of group) {
        const reason = whyNot?.(row) || reasonOf(row);
        if (reason) failures.push({ row, reason });
        else done.push(row);
      }
    }
    report(true);
    onEnd(rows.filter((row) => !done.includes(row)));
    refreshAll();
  }
  return { run, start, close: () => (run.isOver ? setRun(null) : (isStopped.current = true)) };
}
