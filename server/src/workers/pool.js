import { availableParallelism } from 'node:os';

// Runs a file's default export off the main thread. Idle threads end, which gives their memory back.
export function offload(fileUrl, { threads = Math.min(2, availableParallelism()), ...options } = {}) {
  let pool;
  const create = async () => {
    const { Piscina } = await import('piscina');
    const resourceLimits = { maxYoungGenerationSizeMb: 8 };
    const sizing = { minThreads: 0, maxThreads: threads, idleTimeout: 10_000, resourceLimits };
    return new Piscina({ recordTiming: false, ...sizing, ...options });
  };
  // Named with each task, a file that fails to load fails that task. Named with the pool, it would leave it waiting.
  const run = async (task, signal) => (await (pool ??= create())).run(task, { filename: fileUrl.href, signal });
  run.close = async () => (await pool)?.destroy();
  return run;
}
