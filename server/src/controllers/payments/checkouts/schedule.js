import { addSeconds } from '#domain/dates.js';

const [MINUTE, HOUR, DAY] = [60, 3600, 86_400];

// A paid checkout is watched for refunds and chargebacks, less often after three months.
// That keeps a payment within the 500 reads that Stripe allows for each.
function longestWait(status, age) {
  if (status === 'succeeded') return (age < 90 * DAY && DAY) || (age < 550 * DAY && 7 * DAY);
  if (status === 'pending') return age < 60 * DAY ? HOUR : DAY;
  if (status === 'open' || status === 'capturing') return age < 3 * DAY ? 5 * MINUTE : age < 90 * DAY && DAY;
  return status === 'abandoned' && age < 90 * DAY && DAY;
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
