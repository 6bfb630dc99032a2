import { sql } from 'kysely';
import { addDays, todayIn } from '#domain/dates.js';
import { total } from '#server/db/queries.js';

// Money that was already on its way counts too, though it is entered with an earlier date.
const BACKDATING_DAYS = 31;

const promisesOf = (ctx, clientId) =>
  ctx.db
    .selectFrom('interactions')
    .select(['id', 'promisedAt', 'promisedDate', 'promisedAmount'])
    .where('clientId', '=', clientId)
    .where('promisedAt', 'is not', null)
    .orderBy('promisedDate')
    .orderBy('id')
    .execute();

// Each payment, credit note and write-off entered since then, less what has been reversed or has gone back of it.
const settlementsSince = (ctx, clientId, since) =>
  ctx.db
    .selectFrom('ledgerEntries')
    .select([total('baseSettled').as('left'), sql`min(kind)`.as('kind')])
    .select([sql`min("createdAt")`.as('enteredAt'), sql`min(date)`.as('date')])
    .where('partyId', '=', clientId)
    .where('side', '=', 'sales')
    .where('date', '>=', addDays(since, -BACKDATING_DAYS))
    .where('createdAt', '>=', since)
    .groupBy([sql`coalesce("paymentId", "returnId", "documentId")`, sql`kind = 'writeOff'`])
    .having(total('baseSettled'), '>', 0)
    .orderBy('enteredAt')
    .execute();

const madeSince = (settlements, { promisedAt }) =>
  settlements.filter(({ enteredAt, date }) => enteredAt >= promisedAt && date >= addDays(promisedAt, -BACKDATING_DAYS));

// Uses up the oldest money first, and answers what is still missing.
function take(payments, amount) {
  for (const payment of payments) {
    const share = Math.min(amount, payment.left);
    payment.left -= share;
    amount -= share;
  }
  return amount;
}

const isMoney = ({ kind }) => kind !== 'writeOff' && kind !== 'return';

const earliestOf = (promises) => promises.map(({ promisedAt }) => promisedAt).sort()[0];

// Money counts once, for the promise that is due first. One made after another's date has passed takes its place.
export async function progressOf(ctx, promise) {
  const promises = await promisesOf(ctx, promise.clientId);
  const settlements = await settlementsSince(ctx, promise.clientId, earliestOf(promises));
  const payments = settlements.filter(isMoney);
  for (const earlier of promises) {
    if (earlier.id === promise.id) break;
    const madeLate = promises.filter((it) => todayIn(ctx.workspace.timeZone, it.promisedAt) > earlier.promisedDate);
    const replacedAt = earliestOf(madeLate);
    const itsOwn = madeSince(payments, earlier).filter(({ enteredAt }) => !replacedAt || enteredAt < replacedAt);
    take(itsOwn, earlier.promisedAmount);
  }
  return { missing: take(madeSince(payments, promise), promise.promisedAmount), settlements };
}

// "kept", "lapsed" if the debt ended without being paid, or null while the money is still awaited.
export async function outcomeOf(ctx, promise) {
  const { missing, settlements } = await progressOf(ctx, promise);
  if (missing === 0) return 'kept';
  if ((await ctx.db.find('clients', promise.clientId)).balance > 0) return null;
  const since = madeSince(settlements, promise);
  return since.some(isMoney) && since.every(({ kind }) => kind !== 'writeOff') ? 'kept' : 'lapsed';
}
