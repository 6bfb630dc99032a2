import { newId } from '#server/db/scope.js';

const JOB_OF_CHANNEL = { mail: 'outbox', push: 'push', webhook: 'webhooks' };

export async function enqueue(ctx, message) {
  const row = { id: newId(), createdAt: ctx.now, userId: ctx.user?.id ?? null, dueAt: ctx.now, ...message };
  const insert = ctx.db ? ctx.db.insertInto('outbox', row) : ctx.unscoped.insertInto('outbox').values(row);
  ctx.wake(JOB_OF_CHANNEL[message.channel]);
  return insert.returningAll().executeTakeFirst();
}

export const dropUnsent = (ctx) => ctx.db.deleteFrom('outbox').where('dueAt', 'is not', null).execute();
