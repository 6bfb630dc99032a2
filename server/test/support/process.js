import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { PACKAGE_ROOT } from '#server/config/env.js';
import { scratchDatabase } from './databases.js';

const QUIET = {
  HOST: '127.0.0.1',
  PORT: '0',
  RATE_LIMITS: 'off',
  LOG_LEVEL: 'error',
  DATABASE_URL: '',
  SMTP_URL: '',
  PUBLIC_URL: '',
};

// The server as an operator runs it, in a process of its own. `wrapper` is a command that it is started through.
export async function spawnServer(env, { wrapper = [], onOutput, onSpawn } = {}) {
  const [command, ...args] = [...wrapper, process.execPath, path.join(PACKAGE_ROOT, 'server/server.js')];
  const child = spawn(command, args, { env: { ...process.env, ...QUIET, ...env }, stdio: ['ignore', 'pipe', 'pipe'] });
  const exited = once(child, 'close');
  onSpawn?.(child);
  let output = '';
  const url = await new Promise((resolve, reject) => {
    const read = (chunk) => {
      output = (output + chunk).slice(-4000);
      onOutput?.(String(chunk));
      const port = /is ready at .*:(\d+)/.exec(output)?.[1];
      if (port) resolve(`http://127.0.0.1:${port}`);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    exited.then(() => reject(new Error(output)));
  });
  return { url, pid: child.pid, stop: (signal = 'SIGTERM') => (child.kill(signal), exited) };
}

export async function runCommand(env, ...args) {
  const child = spawn(process.execPath, [path.join(PACKAGE_ROOT, 'server/cli.js'), ...args], {
    env: { ...process.env, ...QUIET, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const [code] = await once(child, 'close');
  return { code, output };
}

export async function scratchFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'suite-test-'));
  after(() => rm(folder, { recursive: true, force: true, maxRetries: 5 }));
  return folder;
}

// The settings of an empty installation, on whichever database the tests are using.
export async function scratchInstallation() {
  const { env, drop } = await scratchDatabase();
  after(drop);
  return { DATA_DIR: await scratchFolder(), ...env };
}

// A server that is killed when its test ends.
export async function testServer(env, options) {
  const server = await spawnServer(env, options);
  after(() => server.stop('SIGKILL'));
  return server;
}

export async function succeeds(env, ...args) {
  const { code, output } = await runCommand(env, ...args);
  assert.equal(code, 0, output);
  return output;
}

export async function fails(pattern, env, ...args) {
  const { code, output } = await runCommand(env, ...args);
  assert.deepEqual([code, pattern.test(output)], [1, true], output);
}

export const assertVerifies = (env) => succeeds(env, 'verify');
