import { LIMITS } from '#domain/limits.js';
import { tooLarge } from '../errors.js';
import { offload } from '../workers/pool.js';
import { takingTurns } from '../workers/turns.js';

const RENDERER = new URL('./render.js', import.meta.url);
// In plain characters, a few pages. A line break, or a letter that fontkit must shape, costs about 50 of them.
const [MOST_FOR_SHORT, COST_OF_SLOW] = [20_000, 50];

const resourceLimits = (maxOldGenerationSizeMb) => ({ maxYoungGenerationSizeMb: 4, maxOldGenerationSizeMb });

// One thread keeps up with hundreds of short PDFs a second. Long ones have two others, of which a workspace gets one.
const [printShort, shortTurn] = [
  offload(RENDERER, {
    threads: 1,
    concurrentTasksPerWorker: 4,
    idleTimeout: 60_000,
    resourceLimits: resourceLimits(256),
  }),
  takingTurns(3),
];
const [printLong, longTurn] = [offload(RENDERER, { threads: 2, resourceLimits: resourceLimits(512) }), takingTurns()];

function sizeOf(content) {
  const text = JSON.stringify(content);
  const count = (pattern) => text.length - text.replace(pattern, '').length;
  return {
    characters: text.length,
    shaped: count(/[\u0590-\u0e7f\ufb1d-\ufefc]+|\p{M}+/gu),
    breaks: text.replaceAll('\\\\', '').match(/\\r\\n|\\[nr]|[\u2028\u2029]/g)?.length ?? 0,
  };
}

// `share` of the limits is for a part of a printout, and leaves room for its letterhead.
export function demandPrintable(content, share = 1) {
  const size = sizeOf(content);
  if (size.shaped > LIMITS.shapedCharacters * share || size.breaks > LIMITS.printedLineBreaks * share) {
    throw tooLarge('pdf:tooLong');
  }
  return size;
}

export const checkLogo = (ctx, logo) => shortTurn(ctx, () => printShort({ logo }));

export function print(ctx, content, logo) {
  const { characters, shaped, breaks } = demandPrintable({ ...content, facturX: null, files: null });
  const isShort =
    !content.files?.items.some(({ bytes }) => bytes) && characters + COST_OF_SLOW * (shaped + breaks) <= MOST_FOR_SHORT;
  // Stopping a task ends its thread, which only a long one is worth.
  return isShort
    ? shortTurn(ctx, () => printShort({ content, logo }))
    : longTurn(ctx, (signal) => printLong({ content, logo }, signal));
}
