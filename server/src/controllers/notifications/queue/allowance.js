import { addDays, addSeconds, daysBetween } from '#domain/dates.js';
import { total } from '#server/db/queries.js';
import { Refusal } from '#server/errors.js';

const NEW_FOR_DAYS = 14;
const LONGEST_WAIT_DAYS = 7;

// Anyone can make a workspace on a server with open sign-up, so a new one is trusted with little of the operator's mail.
export const isOnProbation = ({ config, workspace, now }) =>
  config.signUpOpen && !workspace.hasMailbox && daysBetween(workspace.createdAt, now) < NEW_FOR_DAYS;

const allowanceOf = (ctx) => (isOnProbation(ctx) ? ctx.config.mailPerDayWhenNew : ctx.config.mailPerDay);

async function hasRoom(ctx, day, weight) {
  if (!ctx.config.rateLimits) return true;
  const query = ctx.db.selectFrom('outbox').select(total('weight').as('used')).where('day', '=', day);
  return Number((await query.executeTakeFirst()).used) + weight <= allowanceOf(ctx);
}

// The outbox columns that place a mail in a day's allowance, which counts recipients by UTC day.
// Over the allowance, someone who is asking gets a refusal, and the server's own mail waits for a day with room.
export async function bookAllowance(ctx, weight, { mayWait }) {
  const today = ctx.now.slice(0, 10);
  if (await hasRoom(ctx, today, weight)) return { day: today, weight, dueAt: ctx.now };
  if (!mayWait) throw new Refusal(429, 'mail:dailyLimit', { params: { most: allowanceOf(ctx) } });
  for (let days = 1; days <= LONGEST_WAIT_DAYS; days += 1) {
    const day = addDays(today, days);
    if (await hasRoom(ctx, day, weight)) return { day, weight, dueAt: `${day}T00:00:00.000Z`, problem: 'dailyLimit' };
  }
  return { status: 'failed', dueAt: null, problem: 'dailyLimit' };
}

// Nothing waits longer than for room in the allowance, unless it was timed by a clock that ran ahead.
export const resumeOutbox = (db, now) =>
  db
    .updateTable('outbox')
    .set({ dueAt: now })
    .where('dueAt', '>', addSeconds(now, (LONGEST_WAIT_DAYS + 1) * 86_400))
    .execute();
