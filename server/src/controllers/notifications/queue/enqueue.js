import { newId } from '#server/db/scope.js';

export async function enqueue(ctx, message) {
  const row = { id: newId(), createdAt: ctx.now, userId: ctx.user?.id ?? null, dueAt: ctx.now, ...message };
  const insert = ctx.db ? ctx.db.insertInto('outbox', row) : ctx.unscoped.insertInto('outbox').values(row);
  ctx.wake(message.channel === 'mail' ? 'outbox' : 'push');
  return insert.returningAll().executeTakeFirst();
}

export const dropUnsent = (ctx) => ctx.db.deleteFrom('outbox').where('dueAt', 'is not', null).execute();
