import { permissionGrid, roleAllows } from '#domain/permissions.js';
import { callerOf } from '#server/pipeline/identify.js';
import { canSendMail } from '../notifications/index.js';
import { isActiveMember, usersOf } from './account.js';
import { confirmPassword, replacePassword } from './passwords.js';

async function workspacesOf(ctx, { accountId }) {
  const memberships = (await usersOf(ctx.unscoped, accountId)).filter(isActiveMember);
  return memberships.map(({ workspaceId: id, workspaceName: name, kind, roleName }) => ({ id, name, kind, roleName }));
}

export const listOwnWorkspaces = async (ctx) => ({ items: await workspacesOf(ctx, ctx.user), nextCursor: null });

export const describeCaller = async (ctx, { user, role, workspace, needsTwoStep }) => ({
  ...user,
  authSubject: user.accountId,
  workspace,
  workspaces: ctx.actor.apiKey ? [] : await workspacesOf(ctx, user),
  needsTwoStep: Boolean(needsTwoStep),
  role: role && { ...role, permissions: permissionGrid((area, action) => roleAllows(role, area, action)) },
  mailAvailable: canSendMail({ config: ctx.config, workspace }),
  hasPublicUrl: ctx.config.hasPublicUrl,
});

export const showMe = (ctx) => describeCaller(ctx, ctx);

export const showMeAfresh = async (ctx) => describeCaller(ctx, await callerOf(ctx.unscoped, ctx.sessionId));

export async function updateProfile(ctx, changes) {
  await ctx.unscoped
    .updateTable('users')
    .set((eb) => ({ ...changes, version: eb('version', '+', 1) }))
    .where('accountId', '=', ctx.user.accountId)
    .execute();
  ctx.audit('edit', 'user', { ...ctx.user, ...changes }, { before: ctx.user });
  return showMeAfresh(ctx);
}

export async function changePassword(ctx, { currentPassword, password }) {
  await confirmPassword(ctx, currentPassword, 'currentPassword');
  await replacePassword(ctx, ctx.user.accountId, password);
}
