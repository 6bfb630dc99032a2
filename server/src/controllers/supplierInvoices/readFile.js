import { LIMITS } from '#domain/limits.js';
import { Refusal, tooLarge } from '#server/errors.js';
import { offload } from '#server/workers/pool.js';
import { takingTurns } from '#server/workers/turns.js';

const WORKER = new URL('../../formats/eInvoices/read/worker.js', import.meta.url);
const [MOST_MILLISECONDS, MOST_GROWTH] = [20_000, 400 * 2 ** 20];

const [read, inTurn] = [offload(WORKER, { resourceLimits: { maxOldGenerationSizeMb: 384 } }), takingTurns()];

// A small PDF can unpack to gigabytes, in buffers that no limit on a thread covers.
async function readWatched(bytes) {
  const [stop, rss, deadline] = [
    new AbortController(),
    process.memoryUsage.rss(),
    performance.now() + MOST_MILLISECONDS,
  ];
  const isTooMuch = () => process.memoryUsage.rss() - rss > MOST_GROWTH || performance.now() > deadline;
  const watch = setInterval(() => isTooMuch() && stop.abort(), 25);
  try {
    return await read(bytes, stop.signal);
  } catch (error) {
    throw stop.signal.aborted || error.code === 'ERR_WORKER_OUT_OF_MEMORY'
      ? tooLarge('eInvoices:file.tooMuchInside')
      : error;
  } finally {
    clearInterval(watch);
  }
}

// Answers { stated, isPdf }, or refuses with the cause.
export async function readFile(ctx, bytes) {
  if (bytes.length > LIMITS.uploadBytes) throw tooLarge('eInvoices:file.tooMuchInside');
  const { refusal, ...found } = await inTurn(ctx, () => readWatched(bytes));
  if (refusal) throw new Refusal(400, refusal.key, refusal);
  return found;
}
