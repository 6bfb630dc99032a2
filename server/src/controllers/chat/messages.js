import { page } from '#server/db/queries.js';
import { newId } from '#server/db/scope.js';
import { conflict } from '#server/errors.js';
import { shaper, fields } from '#server/pipeline/shapes.js';
import { findOwnChannel, tellMembers } from './members.js';

export const MESSAGE = {
  at: 'instant',
  ...fields('string', 'id channelId authorId authorName sendId text'),
  seq: 'integer',
};
const shapeMessage = shaper(MESSAGE);

export async function listMessages(ctx, { id, ...paging }) {
  await findOwnChannel(ctx, id);
  const messages = ctx.db
    .selectFrom('messages')
    .leftJoin('users', 'users.id', 'messages.authorId')
    .selectAll('messages')
    .select(['messages.createdAt as at', 'displayName as authorName'])
    .where('channelId', '=', id);
  return page(messages, paging, ['seq'], 'desc');
}

const sentBefore = (ctx, sendId) =>
  ctx.db
    .selectFrom('messages')
    .selectAll()
    .where('authorId', '=', ctx.user.id)
    .where('sendId', '=', sendId)
    .executeTakeFirst();

const countAsUnread = (ctx, channelId) =>
  ctx.db
    .updateTable('channelMembers')
    .set((eb) => ({
      activeAt: ctx.now,
      unread: eb
        .case()
        .when('userId', '=', ctx.user.id)
        .then(eb.ref('unread'))
        .else(eb('unread', '+', 1))
        .end(),
    }))
    .where('channelId', '=', channelId)
    .execute();

// A repeat with the same `sendId` gets the first answer, so an app may send again whenever it is unsure.
export async function sendMessage(ctx, { id, channelId = id, text, sendId }) {
  const { lastSeq } = await findOwnChannel(ctx, channelId);
  const present = (row) => shapeMessage({ ...row, at: row.createdAt, authorName: ctx.user.displayName });
  const earlier = sendId && (await sentBefore(ctx, sendId));
  if (earlier && (earlier.channelId !== channelId || earlier.text !== text)) throw conflict('chat:sendIdReused');
  if (earlier) return present(earlier);

  const row = { channelId, seq: lastSeq + 1, authorId: ctx.user.id, sendId: sendId ?? newId(), text };
  const message = present(await ctx.db.create('messages', row));
  await ctx.db.increment('channels', channelId, { lastSeq: 1 });
  await countAsUnread(ctx, channelId);
  await tellMembers(ctx, channelId, 'message.new', message);
  return message;
}

// What arrived after message `seq` stays unread.
export async function markRead(ctx, { id, seq }) {
  const { lastSeq, unread } = await findOwnChannel(ctx, id);
  await ctx.db
    .updateTable('channelMembers')
    .set({ unread: Math.min(unread, Math.max(lastSeq - seq, 0)) })
    .where('channelId', '=', id)
    .where('userId', '=', ctx.user.id)
    .execute();
}

export async function passOnTyping(ctx, { channelId }) {
  await findOwnChannel(ctx, channelId);
  await tellMembers(ctx, channelId, 'typing', { channelId, userId: ctx.user.id, name: ctx.user.displayName });
}
