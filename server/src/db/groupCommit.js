import { setImmediate } from 'node:timers/promises';

const LONGEST_BATCH_MS = 15;
const LONG_WORK_MS = 300;
// The first needs no savepoint. Under one, SQLite walks its whole undo log after each statement, so long work crawls.
const FIRST = { start: ['begin immediate'], undo: ['rollback', 'begin immediate'], end: [] };
const LATER = { start: ['savepoint task'], undo: ['rollback to task'], end: ['release task'] };

// Runs transactions one at a time, and lets those that arrive together share one fsync.
// Nobody gets an answer, good or bad, before the commit that it rests on.
export function groupCommit({ handle, run }, checkpointElsewhere) {
  const waiting = [];
  let draining = false;

  async function attempt(task, { start, undo, end }) {
    start.forEach((it) => run(it));
    try {
      const result = await task.work();
      task.settle = () => task.resolve(result);
    } catch (error) {
      // A full disk or an I/O error makes SQLite roll back everything by itself.
      if (!handle.inTransaction) throw error;
      undo.forEach((it) => run(it));
      task.settle = () => task.reject(error);
    }
    end.forEach((it) => run(it));
  }

  // Long work leaves a long log, and copying that into the database would hold up every call.
  async function commitLongWork() {
    const pages = handle.pragma('wal_autocheckpoint', { simple: true });
    handle.pragma('wal_autocheckpoint = 0');
    try {
      run('commit');
    } finally {
      handle.pragma(`wal_autocheckpoint = ${pages}`);
    }
    // If it fails, the next commit copies the log.
    await checkpointElsewhere().catch(() => {});
  }

  async function commitBatch() {
    const batch = [waiting.shift()];
    const deadline = performance.now() + LONGEST_BATCH_MS;
    try {
      for (const task of batch) {
        await attempt(task, task === batch[0] ? FIRST : LATER);
        if (waiting.length && performance.now() < deadline) batch.push(waiting.shift());
      }
      if (performance.now() > deadline + LONG_WORK_MS) await commitLongWork();
      else run('commit');
      batch.forEach((task) => task.settle());
    } catch (error) {
      if (handle.inTransaction) run('rollback');
      batch.forEach((task) => task.reject(error));
    }
  }

  async function drain() {
    draining = true;
    // With the wait below, this lets the calls that have arrived meanwhile be read: reads go first, and writes join in.
    await setImmediate();
    while (waiting.length) {
      await setImmediate();
      await commitBatch();
    }
    draining = false;
  }

  return (work) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      if (!draining) drain();
    });
}
