import { holdsAllOf, permissionGrid } from '#domain/permissions.js';
import { fold } from '#domain/text.js';
import { containing, countOf, exists } from '#server/db/queries.js';
import { ascending, tablePage } from '#server/db/sorting.js';
import { conflict, forbidden } from '#server/errors.js';
import { withdrawInvitesBy } from './withdrawInvites.js';

const fullGrid = (permissions) => permissionGrid((area, action) => permissions?.[area]?.[action]);

export function demandHoldsAllOf(ctx, role) {
  if (!holdsAllOf(ctx.role, role)) throw forbidden('accounts:moreThanYouHold');
}

export const ROLE_TABLE = { indexed: { name: ascending('name', 'id') } };

export const listRoles = (ctx, input) =>
  tablePage(ctx, containing(ctx.db.selectFrom('roles').selectAll(), input.q, ['name']), input, ROLE_TABLE);

export async function showRole(ctx, { id }) {
  const open = ctx.db.selectFrom('invites').where('roleId', '=', id).where('expiresAt', '>', ctx.now);
  return { ...(await ctx.db.find('roles', id)), inviteCount: await countOf(open) };
}

async function checkNameIsFree(ctx, name) {
  const roles = await ctx.db.selectFrom('roles').select('name').execute();
  if (roles.some((role) => fold(role.name) === fold(name))) throw conflict('accounts:roleNameTaken', {}, 'name');
}

export async function createRole(ctx, { name, permissions }) {
  await checkNameIsFree(ctx, name);
  const role = await ctx.db.create('roles', { name, permissions: fullGrid(permissions) });
  demandHoldsAllOf(ctx, role);
  ctx.audit('create', 'role', role);
  return role;
}

export async function updateRole(ctx, { id, permissions, ...changes }) {
  const before = await ctx.db.find('roles', id);
  demandHoldsAllOf(ctx, before);
  if (before.isOwner && permissions) throw conflict('accounts:ownerRoleFixed');
  if (changes.name && fold(changes.name) !== fold(before.name)) await checkNameIsFree(ctx, changes.name);
  const role = await ctx.db.update('roles', before, {
    ...changes,
    permissions: fullGrid(permissions ?? before.permissions),
  });
  demandHoldsAllOf(ctx, role);
  const holders = ctx.db.selectFrom('users').select('id').where('roleId', '=', id);
  if (!holdsAllOf(role, before)) await withdrawInvitesBy(ctx, holders, role);
  ctx.audit('edit', 'role', role, { before });
  return role;
}

export async function deleteRole(ctx, { id }) {
  const role = await ctx.db.find('roles', id);
  if (role.isOwner) throw conflict('accounts:ownerRoleFixed');
  demandHoldsAllOf(ctx, role);
  if (await exists(ctx.db.selectFrom('apiKeys').where('roleId', '=', id))) throw conflict('accounts:roleHasKeys');
  if (!(await ctx.db.removeUnlessUsed('roles', id))) throw conflict('accounts:roleInUse');
  ctx.audit('delete', 'role', role);
}
