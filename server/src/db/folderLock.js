import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';

// Held so that the lock is not collected. The system releases it when the process ends, however it ends.
const held = [];

// Two servers on one SQLite folder would keep the books right, but would not see each other's chat or rate limits.
export function claimFolder(dataDir, advice = 'To run several, use PostgreSQL.') {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = new Database(path.join(dataDir, 'server.lock'), { timeout: 2000 });
  try {
    held.push(lock.exec('pragma journal_mode = memory; begin exclusive'));
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new Error(`another server is using ${dataDir}. ${advice}`, { cause: error });
  }
}
