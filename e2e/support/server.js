import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { freePort } from '../../scripts/postgres.js';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
// Blank, so that a developer's own settings cannot point a test at real data or services.
const ISOLATED = { DATABASE_URL: '', SMTP_URL: '', ASSISTANT_MODEL_URL: '', HOST: '127.0.0.1', RATE_LIMITS: 'off' };

// The real server, on a free port and an empty data folder.
export async function startServer(extraEnv = {}) {
  const [port, scratch] = [await freePort(), await mkdtemp(join(tmpdir(), 'suite-e2e-'))];
  const url = `http://127.0.0.1:${port}`;
  const env = { ...process.env, ...ISOLATED, PORT: port, PUBLIC_URL: url, DATA_DIR: scratch, ...extraEnv };
  const child = spawn(process.execPath, ['e2e/support/serve.js'], { cwd: ROOT, env });
  const exited = once(child, 'exit');
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);

  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  while (!(await fetch(`${url}/api/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null) throw new Error(`The server did not start:\n${output}`);
    await sleep(50);
  }

  return {
    url,
    dataDir: env.DATA_DIR,
    output: () => output,
    cli: (...args) => promisify(execFile)(process.execPath, ['server/cli.js', ...args], { cwd: ROOT, env }),
    async stop() {
      process.off('exit', kill);
      kill();
      await exited;
      await rm(scratch, { recursive: true, force: true });
    },
  };
}
