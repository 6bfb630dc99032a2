import pLimit from 'p-limit';

// Lets each workspace have `atOnce` tasks with the workers, so that another's task never queues behind all of them.
// A task whose caller has left by its turn is never started.
export function takingTurns(atOnce = 1) {
  const queues = new Map();
  return async function inTurn(ctx, work) {
    const [{ id }, signal] = [ctx.workspace, ctx.request.abandoned?.()];
    if (!queues.has(id)) queues.set(id, { limit: pLimit(atOnce), tasks: 0 });
    const queue = queues.get(id);
    queue.tasks += 1;
    try {
      return await queue.limit(() => {
        signal?.throwIfAborted();
        return work(signal);
      });
    } finally {
      if ((queue.tasks -= 1) === 0) queues.delete(id);
    }
  };
}
