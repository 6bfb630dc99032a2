import { fold } from '#domain/text.js';
import { matching, page, total } from '#server/db/queries.js';
import { findOwnChannel, membersOf, setMembers, tellMembers } from './members.js';

const PREVIEW_CHARACTERS = 200;

// `providerId` names a channel at its chat provider, which is this server.
const present = (channel, memberIds) => ({ ...channel, providerId: channel.id, memberIds });

// Only members may know a channel's name, so the audit log does not get it.
const audit = (ctx, action, channel) => ctx.audit(action, 'channel', channel, { label: '' });

export async function listChannels(ctx, input) {
  const own = ctx.db
    .selectFrom('channelMembers as own')
    .leftJoin('channels', 'channels.id', 'own.channelId')
    .leftJoin('messages as last', (join) =>
      join
        .onRef('last.channelId', '=', 'channels.id')
        .onRef('last.workspaceId', '=', 'channels.workspaceId')
        .onRef('last.seq', '=', 'channels.lastSeq'),
    )
    .leftJoin('users', 'users.id', 'last.authorId')
    .selectAll('channels')
    .select(['own.channelId', 'unread', 'activeAt', 'displayName as lastAuthorName'])
    .select((eb) => eb.fn('substr', ['last.text', eb.lit(1), eb.lit(PREVIEW_CHARACTERS)]).as('lastText'))
    .where('own.userId', '=', ctx.user.id);
  const found = await page(matching(own, input.q, 'sortName'), input, ['own.activeAt', 'own.channelId'], 'desc');
  if (found.items.length === 0) return found;

  const memberIds = new Map(found.items.map(({ id }) => [id, []]));
  const members = ctx.db.selectFrom('channelMembers').select(['channelId', 'userId']);
  for (const { channelId, userId } of await members.where('channelId', 'in', [...memberIds.keys()]).execute()) {
    memberIds.get(channelId).push(userId);
  }
  return { ...found, items: found.items.map((channel) => present(channel, memberIds.get(channel.id))) };
}

export const countUnread = (ctx) =>
  ctx.db
    .selectFrom('channelMembers')
    .select(total('unread').as('count'))
    .where('userId', '=', ctx.user.id)
    .where((eb) => eb('unread', '>', eb.lit(0)))
    .executeTakeFirst();

export async function showChannel(ctx, { id }) {
  const [channel, members] = [await findOwnChannel(ctx, id), await membersOf(ctx, id)];
  const memberIds = members.map((member) => member.id);
  return { ...present(channel, memberIds), members };
}

export async function createChannel(ctx, { name, memberIds = [] }) {
  const created = await ctx.db.create('channels', { name, sortName: fold(name) });
  await setMembers(ctx, created.id, [ctx.user.id, ...memberIds]);
  const channel = await showChannel(ctx, created);
  await tellMembers(ctx, channel.id, 'channel.created', { id: channel.id, name, memberIds: channel.memberIds });
  audit(ctx, 'create', channel);
  return channel;
}

// Whoever edits a channel stays in it, so that it always has a member.
export async function updateChannel(ctx, { id, memberIds, ...changes }) {
  const before = await findOwnChannel(ctx, id);
  await ctx.db.update('channels', before, { ...changes, sortName: fold(changes.name ?? before.name) });
  if (memberIds) await setMembers(ctx, id, [ctx.user.id, ...memberIds]);
  audit(ctx, 'edit', before);
  return showChannel(ctx, { id });
}

// A channel that nobody is left in could never be opened again, so it goes with its last member.
export async function leaveChannel(ctx, { id }) {
  const channel = await findOwnChannel(ctx, id);
  const others = (await membersOf(ctx, id)).map((member) => member.id).filter((userId) => userId !== ctx.user.id);
  if (others.length === 0) return deleteChannel(ctx, channel);
  await setMembers(ctx, id, others);
  audit(ctx, 'edit', channel);
}

export async function deleteChannel(ctx, { id }) {
  audit(ctx, 'delete', await findOwnChannel(ctx, id));
  await ctx.db.remove('channels', id);
}
