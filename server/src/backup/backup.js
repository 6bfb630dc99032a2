import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { secretFileIn } from '../config/secret.js';
import { migrate } from '../db/migrate.js';
import { openSqlite, sqliteFileIn } from '../db/sqlite.js';
import { uploadsFolderIn } from '../providers/files.js';
import { copyDatabase } from './copyDatabase.js';

export async function withSqliteIn(folder, work) {
  const database = openSqlite(folder);
  try {
    await migrate(database);
    return await work(database);
  } finally {
    await database.close();
  }
}

async function saveDatabase(database, folder) {
  if (database.dialect === 'postgres') return withSqliteIn(folder, (copy) => copyDatabase(database, copy));
  await sql`vacuum into ${sqliteFileIn(folder)}`.execute(database.longReader);
  const file = await fs.open(sqliteFileIn(folder), 'r+');
  await file.sync().finally(() => file.close());
}

// Uploads never change, so a hard link is as good as a copy. A file may be deleted while we go.
export async function copyUploads(fromDir, toDir, place = fs.copyFile) {
  const [from, to] = [uploadsFolderIn(fromDir), uploadsFolderIn(toDir)];
  const entries = existsSync(from) ? await fs.readdir(from, { recursive: true, withFileTypes: true }) : [];
  for (const { parentPath, name } of entries.filter((entry) => entry.isFile())) {
    const target = path.join(to, path.relative(from, parentPath), name);
    if (existsSync(target)) continue;
    await fs.mkdir(path.dirname(target), { recursive: true });
    await place(path.join(parentPath, name), target).catch((error) => error.code === 'ENOENT' || Promise.reject(error));
  }
}

// A backup is laid out like a data folder, whichever database it came from. It gets its name only once it is whole.
export async function writeBackup({ config, database }, folder, { placeUpload } = {}) {
  if (existsSync(folder)) throw new Error(`${folder} already exists. Name a new folder.`);
  const unfinished = `${folder}.unfinished`;
  if (existsSync(unfinished))
    throw new Error(`${unfinished} is a backup that is under way, or was cut off. If so, delete it.`);
  await fs.mkdir(path.dirname(folder), { recursive: true });
  await fs.mkdir(unfinished, { mode: 0o700 });
  try {
    // Before the database for the files that are deleted meanwhile, and after it for those that are added.
    await copyUploads(config.dataDir, unfinished, placeUpload);
    await saveDatabase(database, unfinished);
    await copyUploads(config.dataDir, unfinished, placeUpload);
    await fs.writeFile(secretFileIn(unfinished), config.secret, { mode: 0o600, flush: true });
    await fs.rename(unfinished, folder);
  } finally {
    await fs.rm(unfinished, { recursive: true, force: true });
  }
}
