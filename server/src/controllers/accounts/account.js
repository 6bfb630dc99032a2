import { userIdsOf } from '#server/db/callers.js';
import { newId } from '#server/db/scope.js';

// An account holds the credentials. It has a row in `users` for each workspace, and may have rows outside any.

export const accountBy = (db, column, value) =>
  db.selectFrom('accounts').selectAll().where(column, '=', value).executeTakeFirst();

export const ownAccount = (ctx) => accountBy(ctx.unscoped, 'id', ctx.user.accountId);

// Oldest first.
export const usersOf = (db, accountId) =>
  db
    .selectFrom('users')
    .leftJoin('workspaces', 'workspaces.id', 'users.workspaceId')
    .leftJoin('roles', 'roles.id', 'users.roleId')
    .selectAll('users')
    .select(['workspaces.name as workspaceName', 'workspaces.requiresTwoStep', 'roles.name as roleName'])
    .where('accountId', '=', accountId)
    .orderBy('users.id')
    .execute();

export const isActiveMember = ({ workspaceId, status }) => Boolean(workspaceId) && status === 'active';

// Outside any workspace, until it joins one.
export async function addUser({ unscoped, now }, { accountId, email, displayName, language }, more) {
  const user = { id: newId(), createdAt: now, accountId, email, displayName, language, ...more };
  await unscoped.insertInto('users').values(user).execute();
  return user;
}

export const endSessionsOf = (db, accountId, keptSessionId = '') =>
  db
    .deleteFrom('sessions')
    .where('userId', 'in', userIdsOf(db, accountId))
    .where('id', '<>', keptSessionId)
    .returning('id')
    .execute();

export async function endOtherSessions(ctx, accountId) {
  for (const { id } of await endSessionsOf(ctx.unscoped, accountId, ctx.sessionId)) ctx.disconnect(`session:${id}`);
}
