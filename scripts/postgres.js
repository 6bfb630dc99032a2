import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:net';
import os from 'node:os';
import path from 'node:path';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export const onPath = (...names) =>
  process.env.PATH.split(path.delimiter)
    .flatMap((folder) => names.map((name) => path.join(folder, name)))
    .find((file) => fs.existsSync(file));

export function findPostgres() {
  const versions = fs.existsSync(DEBIAN_VERSIONS) ? fs.readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  const initdb = [...versions.map((version) => `${DEBIAN_VERSIONS}/${version}/bin/initdb`), onPath('initdb')];
  const found = initdb.find((file) => file && fs.existsSync(file));
  return found && path.dirname(fs.realpathSync(found));
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

// A throwaway PostgreSQL server on the loopback address.
export async function startPostgres(programs, { durable = true, within = os.tmpdir() } = {}) {
  const folder = fs.mkdtempSync(path.join(within, 'suite-postgres-'));
  // PostgreSQL refuses to run as root.
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : {};
  if (user.uid) fs.chownSync(folder, user.uid, user.gid);
  const tool = (name, ...args) =>
    execFileSync(path.join(programs, name), ['-D', 'data', ...args], { cwd: folder, stdio: 'pipe', ...user });

  const port = await freePort();
  const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=300 -c fsync=${durable}`;
  const start = () => tool('pg_ctl', '-o', settings, '-l', 'log', '-w', 'start');
  const crash = () => tool('pg_ctl', '-m', 'immediate', '-w', 'stop');
  tool('initdb', '-A', 'trust', '-U', 'postgres', '-E', 'UTF8', '--no-locale');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove() {
      crash();
      fs.rmSync(folder, { recursive: true });
    },
  };
}
