import fs from 'node:fs/promises';
import path from 'node:path';
import { writeBackup } from './backup.js';

const KEPT = { daily: 7, upgrade: 3, 'before-restore': 3 };

const folderOf = ({ dataDir }) => path.join(dataDir, 'backups');

export const stampOf = (time) => time.toISOString().replace(/[:.]/g, '-');

export async function backupsOf(config, reason) {
  await fs.mkdir(folderOf(config), { recursive: true });
  return (await fs.readdir(folderOf(config))).filter((name) => name.startsWith(reason)).sort();
}

const linkOrCopy = (from, to) => fs.link(from, to).catch(() => fs.copyFile(from, to));

// Takes one of the backups that the server keeps for itself, and drops the oldest of its kind.
export async function keepBackup(installation, reason, time = new Date()) {
  const root = folderOf(installation.config);
  const folder = path.join(root, `${reason}-${stampOf(time)}`);
  await writeBackup(installation, folder, { placeUpload: linkOrCopy });
  const names = await backupsOf(installation.config, reason);
  const kept = names.filter((name) => !name.endsWith('.unfinished')).slice(-KEPT[reason]);
  for (const name of names.filter((it) => !kept.includes(it))) await fs.rm(path.join(root, name), { recursive: true });
  return folder;
}
