import { digest } from '../config/secret.js';
import { conflict, invalid } from './errors.js';

export const KEY_LIFETIME_SECONDS = 7 * 24 * 3600;

export function claimOf({ declaration, caller, request, now }, input) {
  const key = request.idempotencyKey;
  if (!key || !caller.user || declaration.remember === false) return null;
  if (!/^[ -~]{1,255}$/.test(key)) throw invalid({ 'Idempotency-Key': 'invalid' });
  return { userId: caller.user.id, key, at: now, fingerprint: digest(`${declaration.name} ${JSON.stringify(input)}`) };
}

// Writers to a workspace take turns, so looking first and storing last cannot race.
export async function earlierAnswer(db, { userId, key, fingerprint }) {
  const earlier = await db
    .selectFrom('idempotencyKeys')
    .select(['fingerprint', 'answer'])
    .where('userId', '=', userId)
    .where('key', '=', key)
    .executeTakeFirst();
  if (earlier && earlier.fingerprint !== fingerprint) throw conflict('errors:idempotencyKeyReused');
  return earlier;
}

export const rememberAnswer = (db, claim, answer) =>
  db
    .insertInto('idempotencyKeys')
    .values({ ...claim, answer })
    .onConflict((clash) => clash.doNothing())
    .execute();
