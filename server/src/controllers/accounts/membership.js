import { conflict } from '#server/pipeline/errors.js';
import { foundWorkspace, redeemInvite } from '../workspace/index.js';
import { showMeAfresh } from './me.js';

async function becomeMember(ctx, membership) {
  const { numUpdatedRows } = await ctx.unscoped
    .updateTable('users')
    .set({ workspaceId: ctx.workspace.id, ...membership })
    .where('id', '=', ctx.user.id)
    .where('workspaceId', 'is', null)
    .executeTakeFirst();
  if (!numUpdatedRows) throw conflict('accounts:alreadyMember');
}

export async function createWorkspace(ctx, input) {
  const { workspace, ownerRole } = await foundWorkspace(ctx, input);
  await becomeMember(ctx, { kind: 'staff', roleId: ownerRole.id });
  return workspace;
}

export async function joinWorkspace(ctx, { code }) {
  const { roleId, clientId } = await redeemInvite(ctx, code);
  await becomeMember(ctx, { kind: clientId ? 'client' : 'staff', roleId, clientId });
  ctx.audit('create', 'user', ctx.user);
  return showMeAfresh(ctx);
}

// The account stays, outside any workspace, so its holder can be invited again.
export async function releaseUser(ctx, user) {
  await ctx.db.update('users', user, { workspaceId: null, kind: 'staff', roleId: null, clientId: null });
  ctx.audit('delete', 'user', user, { label: user.displayName });
  ctx.disconnect(`user:${user.id}`);
}
