import { changesBetween, isSamePlace, placeInLog } from './changes.js';
import { continueRun, coversDay, startRun } from './run.js';

const KEPT = { accounts: 8, milliseconds: 600_000 };

const kept = new Map();

export function forgetRun(accountId) {
  clearTimeout(kept.get(accountId)?.timer);
  kept.delete(accountId);
}

function slotFor(ctx, accountId) {
  const now = Date.parse(ctx.now);
  if (Math.abs(now - kept.get(accountId)?.startedAt) < KEPT.milliseconds) return kept.get(accountId);
  forgetRun(accountId);
  if (kept.size >= KEPT.accounts) forgetRun(kept.keys().next().value);
  const timer = setTimeout(forgetRun, KEPT.milliseconds, accountId).unref();
  return kept.set(accountId, { startedAt: now, timer, queue: Promise.resolve() }).get(accountId);
}

// The log is read before the books, so a write that lands between the two is followed the next time.
async function catchUp(ctx, accountId, slot, alsoDay) {
  const { run: earlier, place: before } = slot;
  const place = await placeInLog(ctx, before);
  const isUsable = earlier && (!alsoDay || coversDay(earlier, alsoDay));
  if (isUsable && isSamePlace(before, place)) return earlier;
  const changes = isUsable && (await changesBetween(ctx, before, place));
  const run = await (changes ? continueRun(ctx, earlier, changes) : startRun(ctx, accountId, alsoDay));
  Object.assign(slot, { run, place });
  return run;
}

// The account's run, for the books as they are. A transaction must ask before it writes, as its own changes are not
// logged until it ends. Reads that arrive together take turns, so that only the first has work to do.
export function currentRun(ctx, accountId, alsoDay) {
  const slot = slotFor(ctx, accountId);
  const next = () => catchUp(ctx, accountId, slot, alsoDay);
  return ctx.inTransaction ? next() : (slot.queue = slot.queue.then(next, next));
}
