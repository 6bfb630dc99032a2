import { readdirSync } from 'node:fs';
import path from 'node:path';

export function filesIn(folder, pattern) {
  const base = path.resolve(__dirname, '../..', folder);
  const names = readdirSync(base, { recursive: true }).map((name) => `./${name.replaceAll(path.sep, '/')}`);
  return Object.assign((name) => require(path.join(base, name)), {
    keys: () => names.filter((name) => pattern.test(name)),
  });
}
