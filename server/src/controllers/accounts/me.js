import { permissionGrid, roleAllows } from '#domain/permissions.js';
import { callerOf } from '#server/pipeline/identify.js';
import { canSendMail } from '../notifications/index.js';
import { confirmPassword, replacePassword } from './passwords.js';

export const describeCaller = (ctx, { user, role, workspace }) => ({
  ...user,
  authSubject: user.id,
  workspace,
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
    .where('id', '=', ctx.user.id)
    .execute();
  ctx.audit('edit', 'user', { ...ctx.user, ...changes }, { before: ctx.user });
  return showMeAfresh(ctx);
}

export async function changePassword(ctx, { currentPassword, password }) {
  await confirmPassword(ctx, currentPassword, 'currentPassword');
  await replacePassword(ctx, ctx.user.id, password);
}
