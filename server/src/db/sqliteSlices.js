// A slice ends early when another writer waits. Each commit writes its index pages again, so it is longer otherwise.
const SLICE_MS = { whenAwaited: 60, longest: 500 };
const LOOK_EVERY_MS = 10;

// Runs statements on `connection` in one short transaction after another, each in its turn in the write `queue`.
// A slice ends only between turns of the event loop, so statements with no wait between them stay together.
// `beforeEach` is awaited outside the queue.
export function inSlices({ handle, run }, queue, beforeEach) {
  let begun, ended, endSlice, isAbandoned;

  async function slice(onBegun) {
    run('begin immediate');
    const start = performance.now();
    const isOver = () => performance.now() - start > SLICE_MS[queue.isAwaited() ? 'whenAwaited' : 'longest'];
    const timer = setInterval(() => isOver() && endSlice('commit'), LOOK_EVERY_MS);
    try {
      run(await new Promise((resolve) => onBegun((endSlice = resolve))));
      begun = null;
    } finally {
      clearInterval(timer);
      if (handle.inTransaction) run('rollback');
    }
  }

  const begin = () =>
    new Promise((resolve, reject) => {
      ended = beforeEach().then(() => queue.alone(() => slice(resolve)));
      ended.catch(reject);
    });

  // Calls `use` inside a slice.
  async function within(use) {
    if (!isAbandoned) await (begun ??= begin());
    if (handle.inTransaction && !isAbandoned) return use();
    // If the slice could not be committed, this says why.
    await ended;
    throw new Error('The transaction has been rolled back');
  }

  return {
    within,
    commit: () => (endSlice('commit'), ended),
    // Rolls back the open slice, and refuses any more.
    abandon() {
      isAbandoned = true;
      endSlice?.('rollback');
      return ended.catch(() => {});
    },
  };
}
