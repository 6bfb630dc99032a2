import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

export const filesIn = (folder, extension) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith(extension))
    .sort();

// Routes, jobs and migrations are found by folder, so adding one means adding a file.
export function modulesIn(folderInSource) {
  const folder = path.join(import.meta.dirname, '..', folderInSource);
  return filesIn(folder, '.js').map((name) => [path.basename(name, '.js'), path.join(folder, name)]);
}

export const importEach = (modules) =>
  Promise.all(modules.map(async ([name, file]) => [name, await import(pathToFileURL(file))]));

export const importAll = (folderInSource) => importEach(modulesIn(folderInSource));
