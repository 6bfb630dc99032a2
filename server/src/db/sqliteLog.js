import fs from 'node:fs';
import { offload } from '../workers/pool.js';
import { USUAL_LOG_BYTES } from './sqliteConnection.js';

// SQLite's write-ahead log, as a worker copies it into the database. `queue` is that of the writes.
export function sqliteLog(file, queue) {
  const worker = offload(new URL('checkpointWorker.js', import.meta.url), { threads: 1 });
  // If it fails, a later commit copies the log.
  const checkpoint = (mode) => worker({ file, mode }).catch(() => {});
  const bytes = () => fs.statSync(`${file}-wal`).size;
  const isLong = () => bytes() > USUAL_LOG_BYTES;

  // Most of it is copied while others write. They wait only for what they added meanwhile.
  async function copy() {
    await checkpoint('passive');
    if (isLong()) await queue.alone(() => checkpoint('truncate'));
  }

  return { bytes, isLong, copy, close: worker.close };
}
