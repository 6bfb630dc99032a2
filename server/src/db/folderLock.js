import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';

// Locks on a file. One lasts until it is closed or collected, or the process ends, however it ends.

// Answers nothing if another holds it.
export function tryLock(file, timeout = 0) {
  const lock = new Database(file, { timeout });
  try {
    return lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    if (error.code !== 'SQLITE_BUSY') throw error;
    return undefined;
  }
}

export const shareLock = (file) => new Database(file).exec('begin; select 1 from sqlite_schema');

const held = [];

// Two servers on one SQLite folder would keep the books right, but would not see each other's chat or rate limits.
export function claimFolder(dataDir, advice = 'To run several, use PostgreSQL.') {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = tryLock(path.join(dataDir, 'server.lock'), 2000);
  if (!lock) throw new Error(`another server is using ${dataDir}. ${advice}`);
  held.push(lock);
}
