import { can, isModuleOn } from '#domain/permissions.js';
import { newId } from '#server/db/scope.js';
import { enqueue } from './queue/enqueue.js';
import { compose } from './templates/wording.js';

// Push services take 4 kB in all.
const clip = (text, most) => (text.length > most ? `${text.slice(0, most - 1).toWellFormed()}…` : text);

async function audienceOf(ctx, { area, userIds, clientId, evenTheCause }) {
  if (!area && !userIds && !clientId) throw new Error('A notification needs an area, userIds or a clientId');
  const ids = userIds?.filter(Boolean);
  if (ids?.length === 0) return [];
  const users = await ctx.db
    .selectFrom('users')
    .leftJoin('roles', 'roles.id', 'users.roleId')
    .select(['users.id', 'users.language', 'users.kind', 'roles.isOwner', 'roles.permissions'])
    .where('users.status', '=', 'active')
    .$if(Boolean(ids), (it) => it.where('users.id', 'in', ids))
    .$if(Boolean(clientId), (it) => it.where('users.clientId', '=', clientId))
    .$if(!clientId && !ids, (it) => it.where('users.kind', '=', 'staff'))
    .execute();
  const { workspace } = ctx;
  const mayKnow = (user) =>
    user.kind === 'staff' ? !area || can({ workspace, role: user }, area, 'view') : isModuleOn(workspace, 'portal');
  // What a script does is news to its maker too.
  const causeId = evenTheCause || ctx.actor.apiKey ? null : ctx.user?.id;
  return users.filter((user) => user.id !== causeId && mayKnow(user));
}

// A phone hears from all of its account's workspaces, whichever it shows.
async function queuePushes(ctx, notifications) {
  const byUser = new Map(notifications.map((it) => [it.userId, it]));
  const devices = await ctx.db
    .selectFrom('users')
    .innerJoin('users as shown', 'shown.accountId', 'users.accountId')
    .innerJoin('sessions', 'sessions.userId', 'shown.id')
    .innerJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
    .select(['token', 'users.id as userId', 'sessionId', 'shown.id as shownUserId'])
    .where('users.id', 'in', [...byUser.keys()])
    .execute();
  for (const { token, userId, sessionId, shownUserId } of devices) {
    const { id, event, title, body, link } = byUser.get(userId);
    const details = { sessionId, data: { id, link, workspaceId: ctx.workspace.id } };
    const subject = shownUserId === userId ? title : `${ctx.workspace.name}: ${title}`;
    await enqueue(ctx, { channel: 'push', event, recipients: [token], subject, body, details });
  }
}

// Tells people in the app and by push, each in their own language. Whoever caused it is left out, unless `evenTheCause`.
//   values    fills the event's template. Give `(language) => values` when it holds amounts or dates
//   link      the app's path to the record, such as /documents/ID
//   area      staff who may view this area; with `userIds`, only those among them
//   clientId  instead: that client's portal users
export async function notify(ctx, { event, values, link = null, ...audience }) {
  const users = await audienceOf(ctx, audience);
  if (users.length === 0) return;
  const wordings = {};
  for (const { language } of users) wordings[language] ??= await compose(ctx, { event, language, values });

  const notifications = users.map(({ id: userId, kind, language }) => ({
    id: newId(),
    createdAt: ctx.now,
    userId,
    event,
    title: clip(wordings[language].subject, 150),
    body: clip(wordings[language].body, 500),
    link,
    area: (kind === 'staff' && audience.area) || null,
  }));
  await ctx.db.insertMany('notifications', notifications);
  await queuePushes(ctx, notifications);
  ctx.announceChange(users.map(({ id }) => `user:${id}`));
}
