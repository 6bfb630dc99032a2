import { setImmediate } from 'node:timers/promises';

const LONGEST_BATCH_MS = 15;
// Past 64 savepoints in a transaction, PostgreSQL slows down for everyone.
const MOST_IN_BATCH = 50;

// A queue that runs transactions one at a time, and lets those that arrive together share one commit.
// Nobody gets an answer, good or bad, before the commit that it rests on.
//
// `open()` answers a connection for one batch:
//   begin(), commit()   the shared transaction
//   send(sql)           a statement that nobody waits for. If it fails, so does the next step
//   undo(sql)           a statement that rolls back
//   perform(work)       calls `work` with the database, and fails if any of its statements did
//   close()             rolls back what is not committed
export function groupCommit(open, onIdle) {
  const waiting = [];
  let draining = false;

  // The first needs no savepoint. Under one, SQLite walks its whole undo log after each statement.
  async function attempt(connection, task, isFirst) {
    if (!isFirst) connection.send('savepoint task');
    try {
      task.result = await connection.perform(task.work);
    } catch (error) {
      // This fails once the database has given up the whole transaction, as on a full disk.
      await connection.undo(isFirst ? 'rollback' : 'rollback to task').catch(() => Promise.reject(error));
      if (isFirst) await connection.begin();
      task.failure = { error };
    }
    if (!isFirst) connection.send('release task');
  }

  async function commitBatch(batch) {
    const connection = await open();
    try {
      await connection.begin();
      const deadline = performance.now() + LONGEST_BATCH_MS;
      for (const task of batch) {
        await attempt(connection, task, task === batch[0]);
        const hasRoom = performance.now() < deadline && batch.length < MOST_IN_BATCH;
        if (hasRoom && waiting[0]?.way === 'shared') batch.push(waiting.shift());
      }
      await connection.commit();
    } finally {
      await connection.close();
    }
    for (const { result, failure, resolve, reject } of batch) {
      if (failure) reject(failure.error);
      else resolve(result);
    }
  }

  async function drain() {
    draining = true;
    // With the wait below, this lets the calls that have arrived meanwhile be read: reads go first, and writes join in.
    await setImmediate();
    while (waiting.length) {
      await setImmediate();
      const batch = [waiting.shift()];
      try {
        if (batch[0].way === 'alone') batch[0].resolve(await batch[0].work());
        else await commitBatch(batch);
      } catch (error) {
        for (const task of batch) task.reject(error);
      }
    }
    draining = false;
    onIdle?.();
  }

  const enqueue = (way) => (work) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, way, resolve, reject });
      if (!draining) drain();
    });

  return {
    shared: enqueue('shared'),
    // Begins a batch, so that nobody's answer waits for it.
    first: enqueue('first'),
    // Gives `work` a turn with no transaction open.
    alone: enqueue('alone'),
    isAwaited: () => waiting.length > 0,
  };
}
