import { setTimeout as pause } from 'node:timers/promises';
import { Refusal } from '../errors.js';
import { earlierAnswer } from './idempotency.js';

// A hold lapses, so that a server that died does not keep a key for good.
const HOLD_MS = 20_000;
const RENEW_EVERY_MS = 4000;
const LOOK_EVERY_MS = 100;

const fromNow = (milliseconds) => new Date(Date.now() + milliseconds).toISOString();
const isHeld = (row) => Boolean(row?.heldUntil) && row.heldUntil > fromNow(0);
const isAnswered = (row) => Boolean(row) && !row.heldUntil;
const unanswered = (query, { userId, key }) =>
  query.where('userId', '=', userId).where('key', '=', key).where('heldUntil', 'is not', null);

export const answerHeldKey = (db, claim, answer) =>
  unanswered(db.updateTable('idempotencyKeys'), claim)
    .set({ heldUntil: null, answer: JSON.stringify(answer ?? null) })
    .execute();

// Answers the row of whoever was first, or nothing once the key is ours.
async function takeKey(db, claim) {
  const earlier = await earlierAnswer(db, claim);
  if (isAnswered(earlier) || isHeld(earlier)) return earlier;
  const heldUntil = fromNow(HOLD_MS);
  await db
    .insertInto('idempotencyKeys')
    .values({ ...claim, heldUntil })
    .onConflict((clash) => clash.columns(['userId', 'key']).doUpdateSet({ heldUntil }))
    .execute();
  return undefined;
}

// Runs a write of several transactions once for its key. A repeat, on any server, waits for the first one's answer.
export async function runHoldingKey({ database }, ctx, claim, run) {
  const write = (work) => ctx.transact((_, db) => work(db));
  const update = (changes) =>
    write((db) => unanswered(db.updateTable('idempotencyKeys').set(changes()), claim).execute());

  for (let earlier; (earlier = await write((db) => takeKey(db, claim)));) {
    if (isAnswered(earlier)) return earlier.answer;
    while (isHeld(await earlierAnswer(database.reader, claim))) await pause(LOOK_EVERY_MS);
  }

  const renewing = setInterval(() => update(() => ({ heldUntil: fromNow(HOLD_MS) })).catch(() => {}), RENEW_EVERY_MS);
  try {
    const answer = await run();
    await write((db) => answerHeldKey(db, claim, answer));
    return answer;
  } catch (error) {
    // A refusal frees the key. Any other failure may have left work behind, so only the same request may follow it.
    const releasing =
      error instanceof Refusal
        ? write((db) => unanswered(db.deleteFrom('idempotencyKeys'), claim).execute())
        : update(() => ({ heldUntil: fromNow(-HOLD_MS) }));
    await releasing.catch(() => {});
    throw error;
  } finally {
    clearInterval(renewing);
  }
}
