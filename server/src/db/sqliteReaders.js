import { memoize } from '#domain/memoize.js';
import { offload } from '../workers/pool.js';
import { limitPerWorkspace } from '../workers/turns.js';
import { kyselyOver } from './sqliteKysely.js';

const WORKER = new URL('longReadWorker.js', import.meta.url);

// Reading on this thread and in workers. A workspace can be frozen: its readers go on seeing the moment before.
export function sqliteReaders(file, { run }) {
  // One workspace never has all the threads.
  const [workers, inTurn] = [offload(WORKER, { workerData: { file }, threads: 3 }), limitPerWorkspace(2)];
  const [frozen, underWay] = [new Map(), new Set()];

  function inWorker(workspaceId, sql, parameters) {
    const pool = frozen.get(workspaceId) ?? workers;
    const read = { workspaceId, answer: inTurn(workspaceId, () => pool({ sql, parameters })) };
    underWay.add(read);
    return read.answer.finally(() => underWay.delete(read));
  }
  const readsEnd = (id) =>
    Promise.allSettled([...underWay].filter((it) => it.workspaceId === id).map((it) => it.answer));

  const readerFor = memoize((id, isLong) =>
    kyselyOver((sql, parameters) => (isLong || frozen.has(id) ? inWorker(id, sql, parameters) : run(sql, parameters))),
  );

  // One thread, whose connection stays in one transaction for as long as `work` takes.
  async function whileFrozen(id, work) {
    const worker = offload(WORKER, { workerData: { file }, threads: 1, minThreads: 1 });
    try {
      for (const sql of ['begin', 'select 1 from sqlite_schema limit 1']) await worker({ sql });
      frozen.set(id, worker);
      await readsEnd(id);
      return await work();
    } finally {
      frozen.delete(id);
      await readsEnd(id);
      await worker.close();
    }
  }

  return { readerFor, whileFrozen, close: workers.close };
}
