import cron from 'node-cron';
import { closedWorkspaceIds } from '../db/workspaceRows.js';
import { execute } from './execute.js';

// A job is { name, schedule, due, task }. `due(db, now)` is its one unscoped read and answers rows with a workspaceId;
// the task then runs once per row. Two servers may both pick a row, so a task checks again inside its transaction.
// A job with `chore(services)` instead belongs to no workspace.
export function createScheduler(services, jobs) {
  const running = new Map();
  const queued = new Map();
  let timers = [];
  let stopped = false;

  const noteFailure = (job) => (error) => {
    if (error.code !== 'maintenance') services.log.error({ job: job.name, stack: error.stack }, 'A job failed');
  };

  async function perform(job) {
    if (stopped) return;
    if (job.chore) return job.chore(services);
    const { reader } = services.database;
    const due = await job.due(reader, services.clock().toISOString());
    const closed = due.length ? await closedWorkspaceIds(reader) : [];
    const rows = due.filter(({ workspaceId }) => !closed.includes(workspaceId)).values();
    const work = async () => {
      for (const row of rows) {
        if (stopped) return;
        await execute(services, job.task, { workspaceId: row.workspaceId, input: row }).catch(noteFailure(job));
      }
    };
    await Promise.all(Array.from({ length: job.concurrency ?? 1 }, work));
  }

  // Resolves after a run that started no earlier than this call. Runs of one job never overlap.
  function run(name) {
    if (queued.has(name)) return queued.get(name);
    const job = jobs.find((it) => it.name === name);
    if (!job) throw new Error(`There is no job named "${name}"`);
    const next = Promise.resolve(running.get(name)).then(() => {
      queued.delete(name);
      return perform(job).catch(noteFailure(job));
    });
    queued.set(name, next);
    running.set(name, next);
    return next;
  }

  return {
    run,
    isStopping: () => stopped,
    wake: (name) => timers.length && run(name),
    // Every job also runs at the start, to catch up on downtime.
    start() {
      timers = jobs.map((job) =>
        cron.schedule(job.schedule, () => void run(job.name), { suppressMissedWarning: true }),
      );
      jobs.forEach((job) => run(job.name));
    },
    async stop() {
      stopped = true;
      await Promise.all(timers.map((timer) => timer.destroy()));
      await Promise.all(running.values());
    },
  };
}
