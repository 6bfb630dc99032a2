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

const OUTSIDE = { workspaceId: null, kind: 'staff', status: 'active', roleId: null, clientId: null };

// The account stays, outside any workspace, so its holder can be invited again.
export async function releaseUser(ctx, user) {
  await ctx.db.update('users', user, OUTSIDE);
  ctx.audit('delete', 'user', user, { label: user.displayName });
  ctx.disconnect(`user:${user.id}`);
}

// Before a workspace closes: the accounts of its portal users and disabled staff are their own, and outlive it.
export async function releaseEveryone(ctx) {
  for (const { id } of await ctx.db.updateTable('users').set(OUTSIDE).returning('id').execute()) {
    ctx.disconnect(`user:${id}`);
  }
}

// Deleting the owner's row would rewrite every record that names them. It is blanked, and goes with the workspace.
export async function blankUser(ctx, { id }) {
  const blank = { email: id, passwordHash: '', displayName: '', status: 'disabled', workspaceId: ctx.workspace.id };
  await ctx.unscoped.updateTable('users').set(blank).where('id', '=', id).execute();
  await ctx.unscoped.deleteFrom('sessions').where('userId', '=', id).execute();
}

// Their sessions and personal rows go with them, and shared records forget who made them.
export async function removeUser(ctx, { id }) {
  await ctx.unscoped.deleteFrom('users').where('id', '=', id).execute();
  ctx.disconnect(`user:${id}`);
}
