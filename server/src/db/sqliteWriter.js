import { groupCommit } from './groupCommit.js';
import { connect } from './sqliteConnection.js';
import { kyselyOver } from './sqliteKysely.js';
import { sqliteLog } from './sqliteLog.js';

const LONG_BATCH_MS = 300;

// The writing connection and its queue.
export function sqliteWriter(file) {
  const { handle, run } = connect(file);
  const db = kyselyOver(run);
  const queue = groupCommit(() => batch);
  const wal = sqliteLog(file, queue);
  const pages = handle.pragma('wal_autocheckpoint', { simple: true });
  const copying = new Set();
  let pauses = 0;
  let begunAt;

  async function copyLog() {
    await wal.copy();
    if ((pauses -= 1) === 0) handle.pragma(`wal_autocheckpoint = ${pages}`);
  }

  // Much writing leaves a long log. Copying that into the database would hold up every call, so a worker does it after.
  async function writingMuch(work) {
    pauses += 1;
    handle.pragma('wal_autocheckpoint = 0');
    try {
      return await work();
    } finally {
      const copied = copyLog().finally(() => copying.delete(copied));
      copying.add(copied);
    }
  }

  const commit = () => run('commit');
  const batch = {
    begin() {
      run('begin immediate');
      begunAt = performance.now();
    },
    send: run,
    undo: async (sql) => run(sql),
    perform: (work) => work(db),
    commit: () => (performance.now() - begunAt > LONG_BATCH_MS ? writingMuch(commit) : commit()),
    close: () => handle.inTransaction && run('rollback'),
  };

  async function close() {
    await Promise.all(copying);
    await wal.close();
    handle.close();
  }

  return { queue, wal, writingMuch, isWritingMuch: () => pauses > 0, close };
}
