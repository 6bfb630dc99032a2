import { addSeconds } from '#domain/dates.js';

const [MINUTE, HOUR, DAY] = [60, 3600, 86_400];
const DAYS_WATCHED = { succeeded: 550, open: 90, capturing: 90, abandoned: 90 };
const LONGEST_WAIT = 7 * DAY;

// A paid checkout is watched for refunds and chargebacks, less often after three months.
// That keeps a payment within the 500 reads that Stripe allows for each.
function longestWait(status, age) {
  if (status === 'pending') return age < 60 * DAY ? HOUR : DAY;
  if (age >= (DAYS_WATCHED[status] ?? -Infinity) * DAY) return null;
  if (status === 'succeeded') return age < 90 * DAY ? DAY : LONGEST_WAIT;
  return status !== 'abandoned' && age < 3 * DAY ? 5 * MINUTE : DAY;
}

// When to ask the provider next, or null for never. The longer nothing has happened, the longer the wait.
export function nextCheckOf({ status, changedAt }, now) {
  const age = (Date.parse(now) - Date.parse(changedAt)) / 1000;
  const longest = longestWait(status, age);
  return longest ? addSeconds(now, Math.min(longest, Math.max(MINUTE / 2, age / 8))) : null;
}

// Few enough that a run against a provider that hangs is over in a minute or two.
const CHECKS_PER_RUN = 80;

// The youngest first, so that a backlog of old payments never delays a client who is paying now.
export const dueCheckouts = (db, now) =>
  db
    .selectFrom('checkouts')
    .select(['id', 'workspaceId'])
    .where('nextCheckAt', '<=', now)
    .orderBy('changedAt', 'desc')
    .limit(CHECKS_PER_RUN)
    .execute();

// A clock that ran ahead leaves checks too far off, and gives up on checkouts that only seemed old.
export async function resumeChecks(db, now) {
  const checkouts = db.updateTable('checkouts');
  const tooFar = checkouts.where('nextCheckAt', '>', addSeconds(now, LONGEST_WAIT + DAY));
  await tooFar.set({ changedAt: now }).where('changedAt', '>', now).execute();
  await tooFar.set({ nextCheckAt: now }).execute();
  const isWatched = (eb) =>
    eb.or(
      Object.entries(DAYS_WATCHED).map(([status, days]) =>
        eb('status', '=', status).and('changedAt', '>', addSeconds(now, -days * DAY)),
      ),
    );
  await checkouts.set({ nextCheckAt: now }).where('nextCheckAt', 'is', null).where(isWatched).execute();
}
