import jwt from 'jsonwebtoken';
import { memoize } from '#domain/memoize.js';
import { keyFor } from '../config/secret.js';
import { runPrecompiled } from '../db/precompiled.js';
import { unauthorized } from '../errors.js';

const ACCESS_TOKEN_SECONDS = 15 * 60;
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

const accessKey = (config) => keyFor(config.secret, 'access tokens');
const secondsOf = (now) => Math.floor(new Date(now) / 1000);

export const signAccessToken = (config, sessionId, now) =>
  jwt.sign({ sid: sessionId, iat: secondsOf(now) }, accessKey(config), { expiresIn: ACCESS_TOKEN_SECONDS });

// An app sends the same token for a quarter of an hour, so its signature is checked once.
const claimsOf = memoize((secret, token) =>
  jwt.verify(token, accessKey({ secret }), { algorithms: ['HS256'], ignoreExpiration: true }),
);

export function sessionIdOf({ config, clock }, token) {
  try {
    const { sid, exp } = claimsOf(config.secret, token);
    if (exp > secondsOf(clock())) return sid;
  } catch {
    // A forged token is answered like an expired one.
  }
  throw unauthorized();
}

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

// Read afresh on each call, so a changed role or a disabled user takes effect at once.
export async function callerOf(db, sessionId) {
  const [row] = await runPrecompiled(db, 'caller', [sessionId], ([slot]) => callerQuery(db, slot));
  if (!row) throw unauthorized();
  if (row.user_status !== 'active') throw unauthorized('errors:accountDisabled');
  return {
    sessionId,
    user: userOf(row),
    role: row.user_roleId && roleOf(row, { id: row.user_roleId }),
    workspace: row.id && row,
  };
}
