import { notFound } from '#server/errors.js';
import { addUser, isActiveMember, usersOf } from './account.js';
import { showMeAfresh } from './me.js';

// A socket's rooms are those of one workspace, so it connects again.
export async function moveSession(ctx, userId) {
  if (userId === ctx.user.id) return;
  await ctx.unscoped.updateTable('sessions').set({ userId }).where('id', '=', ctx.sessionId).execute();
  ctx.disconnect(`session:${ctx.sessionId}`);
}

export async function switchWorkspace(ctx, { id }) {
  const users = await usersOf(ctx.unscoped, ctx.user.accountId);
  const user = users.find((it) => it.workspaceId === id && isActiveMember(it));
  if (!user) throw notFound('id');
  await moveSession(ctx, user.id);
  return showMeAfresh(ctx);
}

// Someone who is disabled here and works elsewhere stays signed in, outside any workspace.
// Moving them straight into another would have a script write to the wrong firm.
export async function setSessionsAside(ctx, user) {
  const users = await usersOf(ctx.unscoped, user.accountId);
  if (!users.some(isActiveMember)) return;
  const { id: removedFromId, name: removedFrom } = ctx.workspace;
  const earlier = users.find((it) => !it.workspaceId && it.removedFromId === removedFromId);
  const { id } = earlier ?? (await addUser(ctx, user, { removedFrom, removedFromId }));
  await ctx.unscoped.updateTable('sessions').set({ userId: id }).where('userId', '=', user.id).execute();
}
