import { memoize } from '#domain/memoize.js';
import { offload } from '../workers/pool.js';
import { limitPerWorkspace } from '../workers/turns.js';
import { kyselyOver } from './sqliteKysely.js';

const WORKER = new URL('longReadWorker.js', import.meta.url);

// Reading on this thread and in workers. A workspace can be frozen: its readers go on seeing the moment before.
export function sqliteReaders(file, { run }) {
  // One workspace never has all the threads.
  const [workers, inTurn] = [offload(WORKER, { workerData: { file }, threads: 3 }), limitPerWorkspace(2)];
  const [frozen, paused, underWay] = [new Map(), new Map(), new Set()];

  function inWorker(workspaceId, sql, parameters) {
    const pool = frozen.get(workspaceId) ?? workers;
    const asked = { workspaceId, answer: inTurn(workspaceId, () => pool({ sql, parameters })) };
    underWay.add(asked);
    return asked.answer.finally(() => underWay.delete(asked));
  }
  const readsEnd = (id) =>
    Promise.allSettled([...underWay].filter((it) => it.workspaceId === id).map((it) => it.answer));

  function read(id, isLong, ...statement) {
    if (paused.has(id)) return paused.get(id).then(() => read(id, isLong, ...statement));
    return isLong || frozen.has(id) ? inWorker(id, ...statement) : run(...statement);
  }

  const readerFor = memoize((id, isLong) => kyselyOver((sql, parameters) => read(id, isLong, sql, parameters)));

  // One thread, whose connection stays in one transaction for as long as `work` takes.
  // `work` may release that snapshot sooner. The workspace's readers then wait for its end.
  async function whileFrozen(id, work) {
    const worker = offload(WORKER, { workerData: { file }, threads: 1, minThreads: 1 });
    let resume;
    const isHeld = () => !paused.has(id);
    async function release() {
      if (!isHeld()) return;
      paused.set(id, new Promise((resolve) => (resume = resolve)));
      await readsEnd(id);
      await worker({ sql: 'commit' });
    }
    try {
      for (const sql of ['begin', 'select 1 from sqlite_schema limit 1']) await worker({ sql });
      frozen.set(id, worker);
      await readsEnd(id);
      return await work({ isHeld, release });
    } finally {
      frozen.delete(id);
      paused.delete(id);
      resume?.();
      await readsEnd(id);
      await worker.close();
    }
  }

  return { readerFor, whileFrozen, close: workers.close };
}
