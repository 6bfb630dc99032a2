import pLimit from 'p-limit';

// Lets each workspace have `atOnce` tasks with the workers, so that another's task never queues behind all of them.
export function limitPerWorkspace(atOnce) {
  const queues = new Map();
  return async (id, work) => {
    if (!queues.has(id)) queues.set(id, { limit: pLimit(atOnce), tasks: 0 });
    const queue = queues.get(id);
    queue.tasks += 1;
    try {
      return await queue.limit(work);
    } finally {
      if ((queue.tasks -= 1) === 0) queues.delete(id);
    }
  };
}

// The same for calls. A task whose caller has left by its turn is never started.
export function takingTurns(atOnce = 1) {
  const limited = limitPerWorkspace(atOnce);
  return (ctx, work) => {
    const signal = ctx.request.abandoned?.();
    return limited(ctx.workspace.id, () => {
      signal?.throwIfAborted();
      return work(signal);
    });
  };
}
