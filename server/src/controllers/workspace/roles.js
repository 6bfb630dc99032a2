import { holdsAllOf, permissionGrid } from '#domain/permissions.js';
import { containing, page } from '#server/db/queries.js';
import { conflict, forbidden } from '#server/pipeline/errors.js';

const fullGrid = (permissions) => permissionGrid((area, action) => permissions?.[area]?.[action]);

export function demandHoldsAllOf(ctx, role) {
  if (!holdsAllOf(ctx.role, role)) throw forbidden('accounts:moreThanYouHold');
}

export const listRoles = (ctx, input) =>
  page(containing(ctx.db.selectFrom('roles').selectAll(), input.q, ['name']), input, ['name', 'id']);

export const showRole = (ctx, { id }) => ctx.db.find('roles', id);

export async function createRole(ctx, { name, permissions }) {
  const role = await ctx.db.create('roles', { name, permissions: fullGrid(permissions) });
  demandHoldsAllOf(ctx, role);
  ctx.audit('create', 'role', role);
  return role;
}

export async function updateRole(ctx, { id, permissions, ...changes }) {
  const before = await ctx.db.find('roles', id);
  demandHoldsAllOf(ctx, before);
  if (before.isOwner && permissions) throw conflict('accounts:ownerRoleFixed');
  const role = await ctx.db.update('roles', before, {
    ...changes,
    permissions: fullGrid(permissions ?? before.permissions),
  });
  demandHoldsAllOf(ctx, role);
  ctx.audit('edit', 'role', role, { before });
  return role;
}

export async function deleteRole(ctx, { id }) {
  const role = await ctx.db.find('roles', id);
  if (role.isOwner) throw conflict('accounts:ownerRoleFixed');
  demandHoldsAllOf(ctx, role);
  if (!(await ctx.db.removeUnlessUsed('roles', id))) throw conflict('accounts:roleInUse');
  ctx.audit('delete', 'role', role);
}
