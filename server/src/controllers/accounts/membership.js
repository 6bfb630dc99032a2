import { mayHavePortal } from '#domain/permissions.js';
import { conflict, forbidden } from '#server/errors.js';
import { notify } from '../notifications/index.js';
import {
  foundWorkspace,
  redeemInvite,
  revokeApiKeysOf,
  withdrawInvitesFor,
  withdrawInvitesTo,
} from '../workspace/index.js';
import { addUser, usersOf } from './account.js';
import { showMeAfresh } from './me.js';
import { moveSession } from './switching.js';

// Someone who comes back to a firm finds their records their own. Another firm gets a row of its own, as devices keep
// drafts under a row's id.
async function becomeMember(ctx, membership) {
  const workspaceId = ctx.workspace.id;
  const users = await usersOf(ctx.unscoped, ctx.user.accountId);
  if (users.some((it) => it.workspaceId === workspaceId)) throw conflict('accounts:alreadyMember');
  const outside = users.filter((it) => !it.workspaceId);
  const known = outside.find((it) => it.removedFromId === workspaceId) ?? outside.find((it) => !it.removedFrom);
  const { id } = known ?? (await addUser(ctx, ctx.user));
  const joining = ctx.unscoped
    .updateTable('users')
    .set({ workspaceId, removedFrom: null, removedFromId: null, ...membership });
  await joining.where('id', '=', id).execute();
  // What was answered under an earlier role must not be repeated.
  await ctx.unscoped.deleteFrom('idempotencyKeys').where('userId', '=', id).execute();
  await moveSession(ctx, id);
  ctx.becomes({ ...ctx.user, ...membership, id, workspaceId });
}

export async function createWorkspace(ctx, input) {
  if (!ctx.config.signUpOpen) throw forbidden('accounts:noNewWorkspaces');
  const { workspace, ownerRole } = await foundWorkspace(ctx, input);
  await becomeMember(ctx, { kind: 'staff', roleId: ownerRole.id });
  return workspace;
}

async function tellInviter(ctx, { roleId, clientId, byUserId }) {
  const { name } = await (clientId ? ctx.db.get('clients', clientId) : ctx.db.get('roles', roleId));
  const user = { name: ctx.user.displayName, email: ctx.user.email };
  const news = clientId
    ? { event: 'portalJoined', values: { user, client: { name } }, link: `/clients/${clientId}` }
    : { event: 'staffJoined', values: { user, role: { name } }, link: '/settings/people' };
  await notify(ctx, { ...news, userIds: [byUserId] });
}

export async function joinWorkspace(ctx, { code }) {
  const invite = await redeemInvite(ctx, code);
  const { roleId, clientId } = invite;
  await becomeMember(ctx, { kind: clientId ? 'client' : 'staff', roleId, clientId });
  ctx.audit('create', 'user', ctx.user);
  await tellInviter(ctx, invite);
  return showMeAfresh(ctx);
}

const OUTSIDE = { workspaceId: null, kind: 'staff', status: 'active', roleId: null, clientId: null };
const outsideOf = (workspace) => ({ ...OUTSIDE, removedFrom: workspace.name, removedFromId: workspace.id });

// The row stays, outside any workspace, so that records keep their author's name.
export async function releaseUser(ctx, user) {
  await ctx.db.update('users', user, outsideOf(ctx.workspace));
  await withdrawInvitesTo(ctx, user);
  await revokeApiKeysOf(ctx, user);
  ctx.audit('delete', 'user', user, { label: user.displayName });
  ctx.disconnect(`user:${user.id}`);
}

// After a change to a client: one who is archived, or only a supplier, has no portal.
export async function settlePortalOf(ctx, client) {
  if (mayHavePortal(client)) return;
  const invited = await withdrawInvitesFor(ctx, client);
  const users = await ctx.db.selectFrom('users').selectAll().where('clientId', '=', client.id).execute();
  for (const user of users) await releaseUser(ctx, user);
  if (invited + users.length) ctx.warn('accounts:portalClosed', { name: client.name });
}

// Before a workspace closes: the accounts of its portal users and disabled staff are their own, and outlive it.
export async function releaseEveryone(ctx) {
  await ctx.db.deleteFrom('apiKeys').execute();
  for (const { id } of await ctx.db.updateTable('users').set(outsideOf(ctx.workspace)).returning('id').execute()) {
    ctx.disconnect(`user:${id}`);
  }
}

// Deleting the owner's row would rewrite every record that names them. It is blanked, and goes with the workspace.
export async function blankUser(ctx, { id }) {
  const blank = { email: id, accountId: null, displayName: '', status: 'disabled', workspaceId: ctx.workspace.id };
  await ctx.unscoped.updateTable('users').set(blank).where('id', '=', id).execute();
  await ctx.unscoped.deleteFrom('sessions').where('userId', '=', id).execute();
}

// Their sessions and personal rows go with them, and shared records forget who made them.
export async function removeUser(ctx, { id }) {
  await ctx.unscoped.deleteFrom('users').where('id', '=', id).execute();
  ctx.disconnect(`user:${id}`);
}
