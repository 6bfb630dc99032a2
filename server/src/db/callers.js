import { runPrecompiled } from './precompiled.js';

const USER_COLUMNS = [
  'id',
  'accountId',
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
const KEY_COLUMNS = ['id', 'name', 'lastUsedAt'];

const withMember = (query, userId) =>
  query
    .innerJoin('users', 'users.id', userId)
    .leftJoin('workspaces', 'workspaces.id', 'users.workspaceId')
    .leftJoin('roles', 'roles.id', 'users.roleId')
    .selectAll('workspaces')
    .select(USER_COLUMNS.map((name) => `users.${name} as user_${name}`))
    .select(ROLE_COLUMNS.map((name) => `roles.${name} as role_${name}`));

const callerQuery = (db, sessionId) =>
  withMember(db.selectFrom('sessions'), 'sessions.userId').where('sessions.id', '=', sessionId);

const keyQuery = (db, keyDigest) =>
  withMember(db.selectFrom('apiKeys'), 'apiKeys.makerId')
    .innerJoin('roles as granted', 'granted.id', 'apiKeys.roleId')
    .select(KEY_COLUMNS.map((name) => `apiKeys.${name} as key_${name}`))
    .select(['id', ...ROLE_COLUMNS].map((name) => `granted.${name} as granted_${name}`))
    .whereRef('users.workspaceId', '=', 'apiKeys.workspaceId')
    .where('keyDigest', '=', keyDigest);

function partOf(prefix, names) {
  const columns = names.map((name) => [name, `${prefix}_${name}`]);
  return (row, part = {}) => {
    for (const [name, column] of columns) part[name] = row[column];
    return part;
  };
}
const [userOf, roleOf] = [partOf('user', USER_COLUMNS), partOf('role', ROLE_COLUMNS)];
const [keyOf, grantedOf] = [partOf('key', KEY_COLUMNS), partOf('granted', ['id', ...ROLE_COLUMNS])];

const memberOf = (row) => ({
  user: userOf(row),
  role: row.user_roleId && roleOf(row, { id: row.user_roleId }),
  workspace: row.id && row,
});

// The user, role and workspace behind a session. Every signed-in call asks this, so it is one precompiled query.
export async function readCaller(db, sessionId) {
  const [row] = await runPrecompiled(db, 'caller', { sessionId }, (slots) => callerQuery(db, slots.sessionId));
  return row && memberOf(row);
}

// An API key with the role that it was `granted`, and its maker as they are now.
export async function readKeyHolder(db, keyDigest) {
  const [row] = await runPrecompiled(db, 'key holder', { keyDigest }, (slots) => keyQuery(db, slots.keyDigest));
  return row && { ...memberOf(row), apiKey: keyOf(row), granted: grantedOf(row) };
}

export const hasTwoStep = async (db, accountId) =>
  Boolean(
    (await db.selectFrom('accounts').select('twoStepSince').where('id', '=', accountId).executeTakeFirst())
      ?.twoStepSince,
  );

// The ids of an account's rows in `users`, as a subquery.
export const userIdsOf = (db, accountId) => db.selectFrom('users').select('id').where('accountId', '=', accountId);
