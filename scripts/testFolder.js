import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MEMORY = '/dev/shm';
const ROOM_NEEDED = 3 * 2 ** 30;

function hasRoom(folder) {
  if (!fs.existsSync(folder)) return false;
  const { bavail, bsize } = fs.statfsSync(folder);
  return bavail * bsize >= ROOM_NEEDED;
}

// A folder for the tests' databases. Where it can be in memory, no commit waits for a disk.
export function makeTestFolder() {
  const folder = fs.mkdtempSync(path.join(hasRoom(MEMORY) ? MEMORY : tmpdir(), 'suite-'));
  // Started by root, PostgreSQL and Dovecot work in it as other users.
  fs.chmodSync(folder, 0o711);
  return { path: folder, remove: () => fs.rmSync(folder, { recursive: true, force: true, maxRetries: 5 }) };
}
