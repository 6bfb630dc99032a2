import jwt from 'jsonwebtoken';
import { sql } from 'kysely';
import { keyFor } from '../config/secret.js';
import { unauthorized } from './errors.js';

const ACCESS_TOKEN_SECONDS = 15 * 60;
const USER_COLUMNS = ['id', 'email', 'displayName', 'language', 'kind', 'status', 'roleId', 'clientId', 'workspaceId'];
const ROLE_COLUMNS = ['name', 'isOwner', 'permissions'];

const accessKey = (config) => keyFor(config.secret, 'access tokens');
const secondsOf = (now) => Math.floor(new Date(now) / 1000);

export const signAccessToken = (config, sessionId, now) =>
  jwt.sign({ sid: sessionId, iat: secondsOf(now) }, accessKey(config), { expiresIn: ACCESS_TOKEN_SECONDS });

export function sessionIdOf({ config, clock }, token) {
  try {
    return jwt.verify(token, accessKey(config), { algorithms: ['HS256'], clockTimestamp: secondsOf(clock()) }).sid;
  } catch {
    throw unauthorized();
  }
}

const callerQuery = (db) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('workspaces', 'workspaces.id', 'users.workspaceId')
    .leftJoin('roles', 'roles.id', 'users.roleId')
    .selectAll('workspaces')
    .select(USER_COLUMNS.map((name) => `users.${name} as user_${name}`))
    .select(ROLE_COLUMNS.map((name) => `roles.${name} as role_${name}`))
    .where('sessions.id', '=', sql.val(''))
    .compile();

// Every call runs this query, so it is compiled once.
let compiled;

const part = (row, prefix, names) => Object.fromEntries(names.map((name) => [name, row[`${prefix}_${name}`]]));

// Read afresh on each call, so a changed role or a disabled user takes effect at once.
export async function callerOf(db, sessionId) {
  compiled ??= callerQuery(db);
  const [row] = (await db.executeQuery({ ...compiled, parameters: [sessionId] })).rows;
  if (!row) throw unauthorized();
  if (row.user_status !== 'active') throw unauthorized('errors:accountDisabled');
  return {
    sessionId,
    user: part(row, 'user', USER_COLUMNS),
    role: row.user_roleId && { id: row.user_roleId, ...part(row, 'role', ROLE_COLUMNS) },
    workspace: row.id && row,
  };
}
