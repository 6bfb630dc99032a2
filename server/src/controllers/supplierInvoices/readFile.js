import { LIMITS } from '#domain/limits.js';
import { tooLarge } from '#server/errors.js';
import { offloadReading } from '#server/workers/files.js';
import { takingTurns } from '#server/workers/turns.js';

const [MOST_MILLISECONDS, MOST_GROWTH] = [20_000, 500 * 2 ** 20];

const [read, inTurn] = [offloadReading(new URL('./readWorker.js', import.meta.url)), takingTurns()];
const tooMuch = () => tooLarge('eInvoices:file.tooMuchInside');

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
    return await read({ bytes }, stop.signal);
  } catch (error) {
    throw stop.signal.aborted ? tooMuch() : error;
  } finally {
    clearInterval(watch);
  }
}

// Answers { stated, isPdf }, or refuses with the cause.
export async function readFile(ctx, bytes) {
  if (bytes.length > LIMITS.uploadBytes) throw tooMuch();
  return inTurn(ctx, () => readWatched(bytes));
}
