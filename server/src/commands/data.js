import { existsSync } from 'node:fs';
import path from 'node:path';
import { stampOf } from '../backup/automatic.js';
import { writeBackup } from '../backup/backup.js';
import { copyDatabase, holdsData } from '../backup/copyDatabase.js';
import { restoreBackup } from '../backup/restore.js';
import { dataDirOf } from '../config/env.js';
import { withInstallation } from '../installation/open.js';
import { claimFolder } from '../db/folderLock.js';
import { sqliteFileIn } from '../db/sqlite.js';
import { uploadFileIn, uploadsFolderIn } from '../providers/files.js';
import { verify } from '../verify/verify.js';

const MOST_SHOWN = 100;

async function reportLostFiles({ config, database }) {
  const uploads = await database.reader.selectFrom('uploads').select(['workspaceId', 'id']).execute();
  const folder = uploadsFolderIn(config.dataDir);
  const lost = uploads.filter((upload) => !existsSync(uploadFileIn(config.dataDir, upload)));
  if (lost.length) console.log(`Uploaded files missing from ${folder}: ${lost.length} of ${uploads.length}.`);
}

async function reportDifferences({ config, database }) {
  await reportLostFiles({ config, database });
  const differences = await verify(database);
  for (const { workspaceId, table, key, column, stored, recomputed } of differences.slice(0, MOST_SHOWN)) {
    const place = `${table}.${column} of ${Object.values(key).join(' ')} in workspace ${workspaceId}`;
    console.log(`${place}: stored ${stored}, recomputed ${recomputed}`);
  }
  if (differences.length) throw new Error(`Stored figures that differ from their rows: ${differences.length}.`);
  console.log('Every stored figure agrees with its rows.');
}

// A mistyped DATA_DIR opens a new, empty installation, whose backup or clean bill would mislead.
const withData = (work, env) =>
  withInstallation(async (installation) => {
    if (!(await holdsData(installation.database)))
      throw new Error('There is no data here. Check DATA_DIR and DATABASE_URL.');
    return work(installation);
  }, env);

// A folder that is there already, and holds no database, gets a dated backup inside it.
async function backup(place = '.') {
  const isParent = existsSync(place) && !existsSync(sqliteFileIn(place));
  const folder = path.resolve(place, isParent ? `backup-${stampOf(new Date())}` : '');
  await withData(async (installation) => {
    await writeBackup(installation, folder);
    await reportLostFiles(installation);
  });
  console.log(`Saved to ${folder}. It holds the server's secret, so keep it private.`);
}

async function restore(folder, { replace }) {
  if (!process.env.DATABASE_URL) claimFolder(dataDirOf(process.env), 'Stop it before restoring.');
  const restoreInto = async (installation) => {
    const replaced = await restoreBackup(installation, path.resolve(folder), { replace });
    console.log(replaced ? `Restored. What was here before is in ${replaced}.` : 'Restored.');
    await reportDifferences(installation);
  };
  await withInstallation(restoreInto, process.env, { unchecked: true, alone: true });
}

async function copyToPostgres(url = process.env.DATABASE_URL) {
  if (!url) throw new Error('Give the address of an empty PostgreSQL database, or set DATABASE_URL.');
  const copyFrom = (source) => async (target) => {
    if (await holdsData(target.database)) throw new Error('That PostgreSQL database already holds data.');
    await copyDatabase(source.database, target.database);
    await reportDifferences(target);
  };
  const on = (DATABASE_URL) => ({ ...process.env, DATABASE_URL });
  await withData((source) => withInstallation(copyFrom(source), on(url)), on(''));
  console.log('Copied, as of the moment this began. Start the server with DATABASE_URL set and the same DATA_DIR.');
}

export default (program) => {
  program
    .command('backup [folder]')
    .description('copy the database, uploads and secret, while the server runs')
    .action(backup);
  program
    .command('restore <folder>')
    .description('bring a backup back, with the server stopped')
    .option('--replace', 'overwrite the data that is here, after backing it up')
    .action(restore);
  program
    .command('copy-to-postgres [url]')
    .description('copy the SQLite data to an empty PostgreSQL database')
    .action(copyToPostgres);
  program
    .command('verify')
    .description('recompute every stored balance, stock level and total, and report differences')
    .action(() => withData(reportDifferences));
};
