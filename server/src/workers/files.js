import { Refusal, tooLarge } from '../errors.js';
import { offload } from './pool.js';
import { takingTurns } from './turns.js';

// Has a worker read an uploaded file. The worker's default export is made by `readingFiles`.
export function offloadReading(fileUrl) {
  const run = offload(fileUrl, { resourceLimits: { maxOldGenerationSizeMb: 1024, maxYoungGenerationSizeMb: 96 } });
  return async (task, signal) => {
    const { refusal, ...file } = await run(task, signal).catch((error) => {
      throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooLarge('imports:file.tooManyCells') : error;
    });
    if (refusal) throw new Refusal(refusal.status, refusal.key, refusal);
    return file;
  };
}

// The same as (ctx, task), one file of a workspace at a time.
export function readingInTurns(fileUrl) {
  const [read, inTurn] = [offloadReading(fileUrl), takingTurns()];
  return (ctx, task) => inTurn(ctx, () => read(task));
}

export const readingFiles =
  (read) =>
  async ({ bytes, ...task }) => {
    try {
      return await read({ ...task, bytes: Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // An error loses its own fields on the way to another thread.
      return { refusal: { ...error } };
    }
  };

export const fileNameOf = ({ originalname }) => originalname.replaceAll('\0', '').slice(0, 200).toWellFormed();
