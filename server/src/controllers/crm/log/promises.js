import { sql } from 'kysely';
import { total } from '#server/db/queries.js';

// A literal, so that SQLite uses the index of open promises.
export const IS_OPEN_PROMISE = sql`"promiseStatus" = 'open'`;

async function isPaid(ctx, { clientId, promisedAt, promisedAmount }) {
  if ((await ctx.db.find('clients', clientId)).balance === 0) return true;
  const { settled } = await ctx.db
    .selectFrom('ledgerEntries')
    .select(total(sql`paid + credited`).as('settled'))
    .where('partyId', '=', clientId)
    .where('side', '=', 'sales')
    .where('createdAt', '>=', promisedAt)
    .executeTakeFirst();
  return settled >= promisedAmount;
}

// Worked out on reading, so a promise is kept the moment that the money is recorded, by whatever route.
export async function promiseStatusOf(ctx, interaction) {
  if (interaction.promiseStatus !== 'open') return interaction.promiseStatus;
  if (await isPaid(ctx, interaction)) return 'kept';
  return interaction.promisedDate < ctx.today ? 'broken' : 'open';
}

export async function openPromiseOf(ctx, clientId) {
  const promises = await ctx.db
    .selectFrom('interactions')
    .selectAll()
    .where('clientId', '=', clientId)
    .where(IS_OPEN_PROMISE)
    .where('promisedDate', '>=', ctx.today)
    .orderBy('promisedDate')
    .execute();
  for (const promise of promises) if ((await promiseStatusOf(ctx, promise)) === 'open') return promise;
  return null;
}

export const hasOpenPromise = async (ctx, clientId) => Boolean(await openPromiseOf(ctx, clientId));
