// Much of a fault is waiting for a time limit, so the files in cases/ run side by side.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

const folder = path.join(import.meta.dirname, 'cases');
const files = readdirSync(folder).map((name) => path.join(folder, name));
const { status } = spawnSync(
  process.execPath,
  ['--test', '--test-reporter=spec', `--test-concurrency=${files.length}`, ...files],
  { stdio: 'inherit', env: { ...process.env, FAULTS_SHORT: String(process.argv.includes('--short')) } },
);
process.exit(status ?? 1);
