const LONGEST_BATCH_MS = 15;

// Runs transactions one at a time as savepoints, and lets those that arrive together share one fsync.
// Nobody gets an answer, good or bad, before the commit that it rests on.
export function groupCommit({ handle, run }) {
  const waiting = [];
  let draining = false;

  async function attempt(task) {
    run('savepoint task');
    try {
      const result = await task.work();
      task.settle = () => task.resolve(result);
    } catch (error) {
      // A full disk or an I/O error makes SQLite roll back everything by itself.
      if (!handle.inTransaction) throw error;
      run('rollback to task');
      task.settle = () => task.reject(error);
    }
    run('release task');
  }

  async function commitBatch() {
    const batch = [waiting.shift()];
    const deadline = performance.now() + LONGEST_BATCH_MS;
    try {
      run('begin immediate');
      for (const task of batch) {
        await attempt(task);
        if (waiting.length && performance.now() < deadline) batch.push(waiting.shift());
      }
      run('commit');
      batch.forEach((task) => task.settle());
    } catch (error) {
      if (handle.inTransaction) run('rollback');
      batch.forEach((task) => task.reject(error));
    }
  }

  async function drain() {
    await commitBatch();
    draining = waiting.length > 0;
    if (draining) setImmediate(drain);
  }

  return (work) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      if (!draining) setImmediate(drain);
      draining = true;
    });
}
