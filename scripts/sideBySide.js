import { runTask } from './runTask.js';

// Starts tasks in order, as cores come free, and answers each with its outcome.
export async function runSideBySide(tasks, cores, onOutcome) {
  const [outcomes, running] = [[], new Set()];
  let free = cores;
  for (const task of tasks) {
    const needed = task.cores ?? 1;
    while (free < needed) await Promise.race(running);
    free -= needed;
    const done = runTask(task).then((outcome) => {
      outcomes.push({ ...task, ...outcome });
      onOutcome(outcomes.at(-1));
      free += needed;
      running.delete(done);
    });
    running.add(done);
  }
  await Promise.all(running);
  return outcomes;
}
