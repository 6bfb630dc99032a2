import { sql } from 'kysely';
import { AREAS } from '#domain/permissions.js';
import { countOf, page } from '#server/db/queries.js';
import { notFound } from '#server/errors.js';

// A literal, so that SQLite uses the index of unread notifications.
const IS_UNREAD = sql`"readAt" is null`;

// What a user was told under an earlier role is hidden once they may no longer view it.
function own(ctx, query) {
  const areas = ['', ...AREAS.filter((area) => ctx.can(area))];
  return query.where('userId', '=', ctx.user.id).where(sql`coalesce(area, '')`, 'in', areas);
}

export const listNotifications = (ctx, input) =>
  page(
    own(ctx, ctx.db.selectFrom('notifications').selectAll()).$if(Boolean(input.unread), (it) => it.where(IS_UNREAD)),
    input,
    ['id'],
    'desc',
  );

export const countUnread = async (ctx) => ({
  count: await countOf(own(ctx, ctx.db.selectFrom('notifications')).where(IS_UNREAD)),
});

export async function markRead(ctx, { id }) {
  const notification = await own(ctx, ctx.db.selectFrom('notifications').selectAll())
    .where('id', '=', id)
    .executeTakeFirst();
  if (!notification) throw notFound();
  return ctx.db.update('notifications', notification, { readAt: notification.readAt ?? ctx.now });
}

export const markAllRead = (ctx) =>
  own(ctx, ctx.db.updateTable('notifications').set({ readAt: ctx.now }))
    .where(IS_UNREAD)
    .execute();

// A session has one phone, and a phone one session: whoever signed in on it last.
export async function registerPushToken(ctx, { token }) {
  await removePushToken(ctx);
  const owner = { sessionId: ctx.sessionId, workspaceId: ctx.workspace.id };
  await ctx.db
    .insertInto('pushTokens', { token, ...owner })
    .onConflict((clash) => clash.column('token').doUpdateSet(owner))
    .execute();
}

// It may have been registered while the session was in another workspace.
export const removePushToken = (ctx) =>
  ctx.unscoped.deleteFrom('pushTokens').where('sessionId', '=', ctx.sessionId).execute();
