import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { stripVTControlCharacters } from 'node:util';
import { ROOT, toolEnv } from './steps.js';

async function outcomeOf({ command, cwd = ROOT, env, counts, minutes = 30 }) {
  const [program, ...args] = command.split(/ +/);
  const child = spawn(program, args, {
    cwd,
    env: { ...toolEnv, ...env },
    shell: process.platform === 'win32',
    stdio: ['ignore', 'pipe', 'pipe'],
    timeout: minutes * 60_000,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', (text) => (output += text));
  const [code] = await once(child, 'close');
  if (child.killed) output += `\nStopped after ${minutes} minutes.`;
  const isGood = code === 0 && !child.killed;
  const count = (pattern) => Number(pattern?.exec(stripVTControlCharacters(output))?.[1] ?? 0);
  return {
    output,
    passed: counts ? count(counts.passed) : Number(isGood),
    // A crash is a failure, though no test reported one.
    failed: Math.max(count(counts?.failed), Number(!isGood)),
  };
}

// Starts tasks in order, as cores come free. Each gets one line as it ends, and its whole output if it failed.
export async function runSideBySide(tasks, cores) {
  const total = { passed: 0, failed: 0, broken: [] };
  const running = new Set();
  let free = cores;

  async function report(task) {
    const started = Date.now();
    const { output, passed, failed } = await outcomeOf(task);
    const title = `${task.stage}: ${task.title}`;
    console.log(
      `${failed ? '✖' : '✔'} ${title} (${passed}/${passed + failed}, ${Math.round((Date.now() - started) / 1000)} s)`,
    );
    total.passed += passed;
    total.failed += failed;
    if (!failed) return;
    total.broken.push(title);
    console.log(output);
  }

  for (const task of tasks) {
    const needed = task.cores ?? 1;
    while (free < needed) await Promise.race(running);
    free -= needed;
    const done = report(task).finally(() => {
      free += needed;
      running.delete(done);
    });
    running.add(done);
  }
  await Promise.all(running);
  return total;
}
