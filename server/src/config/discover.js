import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

export const filesIn = (folder, extension) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith(extension))
    .sort();

// Routes, jobs and migrations are found by folder, so adding one means adding a file.
export async function importAll(folderInSource) {
  const folder = path.join(import.meta.dirname, '..', folderInSource);
  const load = async (name) => [path.basename(name, '.js'), await import(pathToFileURL(path.join(folder, name)))];
  return Promise.all(filesIn(folder, '.js').map(load));
}
