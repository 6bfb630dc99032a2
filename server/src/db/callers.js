import { runPrecompiled } from './precompiled.js';

const USER_COLUMNS = [
  'id',
  'email',
  'displayName',
  'language',
  'kind',
  'status',
  'roleId',
  'clientId',
  'workspaceId',
  'removedFrom',
];
const ROLE_COLUMNS = ['name', 'isOwner', 'permissions'];

const callerQuery = (db, sessionId) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('workspaces', 'workspaces.id', 'users.workspaceId')
    .leftJoin('roles', 'roles.id', 'users.roleId')
    .selectAll('workspaces')
    .select(USER_COLUMNS.map((name) => `users.${name} as user_${name}`))
    .select(ROLE_COLUMNS.map((name) => `roles.${name} as role_${name}`))
    .where('sessions.id', '=', sessionId);

function partOf(prefix, names) {
  const columns = names.map((name) => [name, `${prefix}_${name}`]);
  return (row, part = {}) => {
    for (const [name, column] of columns) part[name] = row[column];
    return part;
  };
}
const [userOf, roleOf] = [partOf('user', USER_COLUMNS), partOf('role', ROLE_COLUMNS)];

// The user, role and workspace behind a session. Every signed-in call asks this, so it is one precompiled query.
export async function readCaller(db, sessionId) {
  const [row] = await runPrecompiled(db, 'caller', [sessionId], ([slot]) => callerQuery(db, slot));
  return (
    row && {
      user: userOf(row),
      role: row.user_roleId && roleOf(row, { id: row.user_roleId }),
      workspace: row.id && row,
    }
  );
}
