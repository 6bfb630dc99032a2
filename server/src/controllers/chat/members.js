import { roleAllows } from '#domain/permissions.js';
import { notFound } from '#server/errors.js';

// To anyone who is not a member, the owner included, a channel does not exist.
export async function findOwnChannel(ctx, id) {
  const channel = await ctx.db
    .selectFrom('channelMembers')
    .innerJoin('channels', 'channels.id', 'channelMembers.channelId')
    .selectAll('channels')
    .select(['unread', 'activeAt'])
    .where('channelId', '=', id)
    .where('userId', '=', ctx.user.id)
    .executeTakeFirst();
  if (!channel) throw notFound();
  return channel;
}

export const membersOf = (ctx, channelId) =>
  ctx.db
    .selectFrom('channelMembers')
    .innerJoin('users', 'users.id', 'channelMembers.userId')
    .innerJoin('roles', 'roles.id', 'users.roleId')
    .select(['users.id', 'displayName as name', 'status', 'isOwner', 'permissions'])
    .where('channelId', '=', channelId)
    .execute();

// The audience is read for each event, so a changed role or membership applies to sockets that are already open.
export async function tellMembers(ctx, channelId, event, payload) {
  const members = await membersOf(ctx, channelId);
  const listeners = members.filter((member) => member.status === 'active' && roleAllows(member, 'chat', 'view'));
  ctx.emit(
    listeners.map(({ id }) => `user:${id}`),
    event,
    payload,
  );
}

export async function setMembers(ctx, channelId, userIds) {
  const before = (await membersOf(ctx, channelId)).map(({ id }) => id);
  const added = [...new Set(userIds)].filter((id) => !before.includes(id));
  for (const userId of added) {
    if ((await ctx.db.get('users', userId))?.kind !== 'staff') throw notFound('memberIds');
    await ctx.db.insert('channelMembers', { channelId, userId, activeAt: ctx.now });
  }
  await ctx.db
    .deleteFrom('channelMembers')
    .where('channelId', '=', channelId)
    .where('userId', 'not in', userIds)
    .execute();
}

// For someone who leaves the workspace. A channel that nobody else could ever open goes with them.
export async function dropFromChannels(ctx, user) {
  const own = ctx.db.selectFrom('channelMembers').select('channelId').where('userId', '=', user.id);
  const others = (eb) =>
    eb
      .selectFrom('channelMembers')
      .select('userId')
      .whereRef('channelId', '=', 'channels.id')
      .where('userId', '<>', user.id);
  await ctx.db
    .deleteFrom('channels')
    .where('id', 'in', own)
    .where((eb) => eb.not(eb.exists(others(eb))))
    .execute();
  await ctx.db.deleteFrom('channelMembers').where('userId', '=', user.id).execute();
}
