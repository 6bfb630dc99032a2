import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { stripVTControlCharacters } from 'node:util';
import { ROOT, toolEnv } from './steps.js';

// Node cannot tell a child's processor time, and a shell can: `times` prints its own, and then its children's.
const TIMED = `trap 'kill $!' INT TERM; "$@" 3>&- & wait $!; status=$?; times >&3; exit $status`;

const secondsIn = (times) =>
  [...times.matchAll(/(\d+)m([\d.]+)s/g)].reduce((sum, [, minutes, seconds]) => sum + 60 * minutes + +seconds, 0);

function start(command, options) {
  if (process.platform === 'win32') return spawn(command, { ...options, shell: true });
  return spawn('sh', ['-c', TIMED, 'sh', ...command.split(/ +/)], options);
}

// `counts` has patterns that find the numbers of tests in the output, and how many of them only load a file.
// A task without it counts as one test.
export async function runTask({ command, cwd = ROOT, env, counts, minutes = 30 }) {
  const started = Date.now();
  const stdio = ['ignore', 'pipe', 'pipe', 'pipe'];
  const child = start(command, { cwd, env: { ...toolEnv, ...env }, stdio, timeout: minutes * 60_000 });
  let [output, times] = ['', ''];
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', (text) => (output += text));
  child.stdio[3].on('data', (text) => (times += text));
  const [code] = await once(child, 'close');
  if (child.killed) output += `\nStopped after ${minutes} minutes.`;
  const isGood = code === 0 && !child.killed;
  const count = (pattern) => Number(pattern?.exec(stripVTControlCharacters(output))?.[1] ?? 0);
  return {
    output,
    passed: counts ? Math.max(0, count(counts.passed) - (counts.loadings ?? 0)) : Number(isGood),
    // A crash is a failure, though no test reported one.
    failed: Math.max(count(counts?.failed), Number(!isGood)),
    seconds: (Date.now() - started) / 1000,
    processorSeconds: secondsIn(times),
  };
}
