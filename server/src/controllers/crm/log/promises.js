import { sql } from 'kysely';
import { conflict, invalid } from '#server/errors.js';
import { overdueOf } from '../clients/overdue.js';
import { outcomeOf } from './promiseOutcome.js';

// A literal, so that SQLite uses the index of open promises.
export const IS_OPEN_PROMISE = sql`"promiseStatus" = 'open'`;

// Worked out on reading, so a promise is kept the moment that the money is recorded, by whatever route.
export async function promiseStatusOf(ctx, interaction) {
  if (interaction.promiseStatus !== 'open') return interaction.promiseStatus;
  return (await outcomeOf(ctx, interaction)) ?? (interaction.promisedDate < ctx.today ? 'broken' : 'open');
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

const NO_PROMISE = { promisedDate: null, promisedAmount: null, promisedAt: null, promiseStatus: null };

// Without an amount, the client has promised what is overdue, or else all that they owe.
export async function promiseColumnsOf(ctx, client, input, before = NO_PROMISE) {
  if (input.promisedDate === undefined && input.promisedAmount === undefined) return {};
  ctx.demand('invoices', 'view');
  const { promisedDate, promisedAmount } = { ...before, ...input };
  if (!promisedDate && input.promisedAmount) throw invalid({ promisedDate: 'required' });
  if (promisedDate === before.promisedDate && promisedAmount === before.promisedAmount) return {};
  if (!promisedDate) return NO_PROMISE;
  if (promisedDate < ctx.today) throw invalid({ promisedDate: 'pastDate' });
  if (client.balance === 0) throw conflict('crm:nothingOwed', {}, 'promisedDate');
  if (promisedAmount !== before.promisedAmount && promisedAmount > client.balance) {
    throw conflict('crm:moreThanOwed', { balance: ctx.money(client.balance) }, 'promisedAmount');
  }
  return {
    promisedDate,
    promisedAmount: promisedAmount ?? ((await overdueOf(ctx, client.id)) || client.balance),
    promisedAt: before.promisedAt ?? ctx.now,
    promiseStatus: 'open',
  };
}
