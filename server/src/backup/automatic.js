import fs from 'node:fs/promises';
import path from 'node:path';
import { writeBackup } from './backup.js';

const KEPT = { daily: 7, upgrade: 3, 'before-restore': 3 };

const folderOf = ({ dataDir }) => path.join(dataDir, 'backups');

export const stampOf = (time) => time.toISOString().replace(/[:.]/g, '-');

export async function backupsOf(config, reason) {
  await fs.mkdir(folderOf(config), { recursive: true, mode: 0o700 });
  return (await fs.readdir(folderOf(config))).filter((name) => name.startsWith(reason)).sort();
}

const linkOrCopy = (from, to) => fs.link(from, to).catch(() => fs.copyFile(from, to));

// Takes one of the backups that the server keeps for itself, and drops the oldest of its kind.
export async function keepBackup(installation, reason, time = new Date()) {
  const root = folderOf(installation.config);
  const folder = path.join(root, `${reason}-${stampOf(time)}`);
  await fs.mkdir(root, { recursive: true, mode: 0o700 });
  await writeBackup(installation, folder, { placeUpload: linkOrCopy });
  const names = await backupsOf(installation.config, reason);
  const whole = names.filter((name) => !name.endsWith('.unfinished'));
  // Those dated after this one were made by another clock, and count as the oldest.
  const upToThis = whole.indexOf(path.basename(folder)) + 1;
  const kept = [...whole.slice(upToThis), ...whole.slice(0, upToThis)].slice(-KEPT[reason]);
  for (const name of names.filter((it) => !kept.includes(it))) await fs.rm(path.join(root, name), { recursive: true });
  return folder;
}
