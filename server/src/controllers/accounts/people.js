import { holdsAllOf } from '#domain/permissions.js';
import { containing, exists, filtered } from '#server/db/queries.js';
import { alphabetical, ascending, orBlank, tablePage } from '#server/db/sorting.js';
import { conflict, invalid, notFound } from '#server/errors.js';
import { demandHoldsAllOf, withdrawInvitesBy, withdrawInvitesTo } from '../workspace/index.js';
import { setSessionsAside } from './switching.js';

const people = (ctx) => ctx.db.selectFrom('users').leftJoin('roles', 'roles.id', 'users.roleId');

const described = (query) =>
  query
    .leftJoin('clients', 'clients.id', 'users.clientId')
    .selectAll('users')
    .select(['users.accountId as authSubject', 'roles.name as roleName', 'clients.name as clientName']);

export const PEOPLE_TABLE = {
  ids: ['users.id'],
  indexed: { email: ascending('users.email') },
  sorted: {
    displayName: alphabetical('displayName'),
    roleName: alphabetical('roles.name'),
    clientName: orBlank('clients.sortName'),
  },
};

export function listUsers(ctx, { q, kind, status, roleId, ...paging }) {
  const found = filtered(people(ctx), { 'users.kind': kind, 'users.status': status, roleId });
  return tablePage(ctx, described(containing(found, q, ['users.email', 'displayName'])), paging, PEOPLE_TABLE);
}

export const showUser = (ctx, { id }) =>
  described(people(ctx))
    .where('users.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound());

const activeColleaguesOf = (ctx, { id }) =>
  people(ctx).where('users.id', '<>', id).where('users.kind', '=', 'staff').where('users.status', '=', 'active');

export const hasColleagues = (ctx, user) => exists(activeColleaguesOf(ctx, user));

export const isLastOwner = async (ctx, user) =>
  Boolean((await ctx.db.get('roles', user.roleId))?.isOwner) &&
  !(await exists(activeColleaguesOf(ctx, user).where('isOwner', '=', true)));

async function checkStaffChange(ctx, before, { roleId, status }) {
  const [held, role] = [await ctx.db.find('roles', before.roleId), await ctx.db.find('roles', roleId, 'roleId')];
  [held, role].forEach((it) => demandHoldsAllOf(ctx, it));
  const isActive = status === 'active';
  if (!(role.isOwner && isActive) && (await isLastOwner(ctx, before))) throw conflict('accounts:lastOwner');
  if (!isActive || !holdsAllOf(role, held)) await withdrawInvitesBy(ctx, [before.id], isActive ? role : null);
}

export async function updateUser(ctx, changes) {
  const before = await ctx.db.find('users', changes.id);
  if (before.kind === 'staff') await checkStaffChange(ctx, before, { ...before, ...changes });
  else if (changes.roleId) throw invalid({ roleId: 'accounts:portalHasNoRole' });
  const user = await ctx.db.update('users', before, changes);
  ctx.audit('edit', 'user', user, { before, label: user.displayName });
  if (user.status !== 'active') {
    await withdrawInvitesTo(ctx, user);
    await setSessionsAside(ctx, user);
    ctx.disconnect(`user:${user.id}`);
  }
  return showUser(ctx, user);
}
