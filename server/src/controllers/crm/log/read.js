import { filtered, matching, page } from '#server/db/queries.js';
import { promiseStatusOf } from './promises.js';

const NO_PROMISE = { promisedDate: undefined, promisedAmount: undefined, promiseStatus: undefined };

const interactions = (ctx) =>
  ctx.db
    .selectFrom('interactions')
    .leftJoin('users', 'users.id', 'interactions.byUserId')
    .leftJoin('followUps', (on) =>
      on.onRef('followUps.interactionId', '=', 'interactions.id').on('followUps.reason', '=', 'planned'),
    )
    .leftJoin('users as assignees', 'assignees.id', 'followUps.assigneeId')
    .selectAll('interactions')
    .select(['users.displayName as userName', 'followUps.dueDate as followUpDate', 'followUps.done as followUpDone'])
    .select(['followUps.assigneeId as followUpAssigneeId', 'assignees.displayName as followUpAssigneeName']);

// A promise is about what the client owes, so it needs view on invoices.
async function present(ctx, interaction) {
  if (!ctx.can('invoices')) return { ...interaction, ...NO_PROMISE };
  return { ...interaction, promiseStatus: await promiseStatusOf(ctx, interaction) };
}

export async function listInteractions(ctx, { id, type, q, ...paging }) {
  const query = filtered(interactions(ctx), { 'interactions.clientId': id, type });
  const found = await page(matching(query, q), paging, ['interactions.at', 'interactions.id'], 'desc');
  return { ...found, items: await Promise.all(found.items.map((item) => present(ctx, item))) };
}

export async function showInteraction(ctx, { id }) {
  await ctx.db.find('interactions', id);
  return present(ctx, await interactions(ctx).where('interactions.id', '=', id).executeTakeFirst());
}
