import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { secretFileIn } from '../config/secret.js';
import { sqliteFileIn } from '../db/sqlite.js';
import { keepBackup } from './automatic.js';
import { copyUploads, withSqliteIn } from './backup.js';
import { copyDatabase, holdsData } from './copyDatabase.js';

// A file that was cut to nothing is a valid, empty database.
function isSound(file) {
  const handle = new Database(file);
  try {
    return handle.pragma('page_count', { simple: true }) > 0 && handle.pragma('quick_check', { simple: true }) === 'ok';
  } catch {
    return false;
  } finally {
    handle.close();
  }
}

// Works on a copy, since a backup from an earlier release must be migrated and the backup itself must not change.
async function withBackupDatabase({ dataDir }, folder, work) {
  const scratch = await fs.mkdtemp(path.join(dataDir, 'restoring-'));
  try {
    await fs.copyFile(sqliteFileIn(folder), sqliteFileIn(scratch));
    if (!isSound(sqliteFileIn(scratch))) throw new Error(`The database in ${folder} is damaged. Nothing was restored.`);
    return await withSqliteIn(scratch, work);
  } finally {
    await fs.rm(scratch, { recursive: true, force: true });
  }
}

// Answers with the folder that keeps whatever was replaced.
export async function restoreBackup(installation, folder, { replace }) {
  const { config, database } = installation;
  if (![sqliteFileIn(folder), secretFileIn(folder)].every((file) => existsSync(file))) {
    throw new Error(`${folder} is not a backup.`);
  }
  const secret = await fs.readFile(secretFileIn(folder), 'utf8');
  if (config.hasFixedSecret && config.secret !== secret.trim()) {
    throw new Error(`APP_SECRET differs from the backup's. Set it to the text in ${secretFileIn(folder)}.`);
  }
  const isInUse = await holdsData(database);
  if (isInUse && !replace) throw new Error('This installation already holds data. Add --replace to overwrite it.');

  return withBackupDatabase(config, folder, async (source) => {
    await copyUploads(folder, config.dataDir);
    const replaced = isInUse && (await keepBackup(installation, 'before-restore'));
    await copyDatabase(source, database);
    await fs.writeFile(secretFileIn(config.dataDir), secret, { mode: 0o600, flush: true });
    return replaced;
  });
}
