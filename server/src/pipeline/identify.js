import jwt from 'jsonwebtoken';
import { memoize } from '#domain/memoize.js';
import { keyFor } from '../config/secret.js';
import { hasTwoStep, readCaller } from '../db/callers.js';
import { unauthorized } from '../errors.js';
import { actorOf } from './actors.js';

const ACCESS_TOKEN_SECONDS = 15 * 60;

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

// Read afresh on each call, so a changed role or a disabled user takes effect at once.
export async function callerOf(db, sessionId) {
  const caller = await readCaller(db, sessionId);
  if (!caller) throw unauthorized();
  if (caller.user.status !== 'active') throw unauthorized('errors:accountDisabled');
  const { user, workspace } = caller;
  const needsTwoStep = workspace?.requiresTwoStep && user.kind === 'staff' && !(await hasTwoStep(db, user.accountId));
  return { actor: actorOf(caller), sessionId, needsTwoStep, ...caller };
}
