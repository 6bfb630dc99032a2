import fs from 'node:fs';
import path from 'node:path';
import { uploadsFolderIn } from '../providers/files.js';

const OURS = /^(suite\.sqlite(-wal|-shm|-work)?|secret\.key|server\.lock|uploads|backups)$/;

// The folder itself may be the operator's, with other things in it, so only what we keep there is closed to others.
export function prepareDataFolder(dataDir, log) {
  fs.mkdirSync(uploadsFolderIn(dataDir), { recursive: true, mode: 0o700 });
  for (const name of fs.readdirSync(dataDir).filter((it) => OURS.test(it))) {
    const entry = path.join(dataDir, name);
    try {
      const { mode } = fs.statSync(entry);
      if (mode & 0o077) fs.chmodSync(entry, mode & 0o700);
    } catch (error) {
      log.warn({ path: entry, reason: error.code }, 'Could not close this to other users');
    }
  }
}
