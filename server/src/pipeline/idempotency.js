import { addSeconds } from '#domain/dates.js';
import { merged } from '#domain/merged.js';
import { digest } from '../config/secret.js';
import { readKey, readKeyOfAccount, storeKey } from '../db/idempotencyKeys.js';
import { bytesOf } from '../db/rowBytes.js';
import { conflict, invalid } from '../errors.js';

export const KEY_LIFETIME_SECONDS = 7 * 24 * 3600;

const fileIn = ({ file }) => (file ? ` ${digest(file.buffer)} ${file.originalname}` : '');

// An API key's are stored under its maker, apart from theirs: no typed key holds a line break.
const storedKey = ({ apiKey }, key) => (apiKey ? `${apiKey.id}\n${key}` : key);

export function claimOf({ declaration, caller, request, now }, input) {
  const key = request.idempotencyKey;
  const { keyOwnerId } = caller.actor;
  if (!key || keyOwnerId === null || declaration.remember === false) return null;
  if (!/^[ -~]{1,255}$/.test(key)) throw invalid({ 'Idempotency-Key': 'invalid' });
  const fingerprint = digest(`${declaration.name} ${JSON.stringify(input)}${fileIn(request)}`);
  return { userId: keyOwnerId, key: storedKey(caller.actor, key), at: now, fingerprint };
}

// Writers to a workspace take turns, so looking first and storing last cannot race.
// A write that moves the session is repeated from its new workspace, so it is looked for in the whole account.
export async function earlierAnswer(db, { userId, key, fingerprint }, accountId) {
  const earlier = await (accountId ? readKeyOfAccount(db, accountId, key) : readKey(db, userId, key));
  if (earlier && earlier.fingerprint !== fingerprint) throw conflict('errors:idempotencyKeyReused');
  return earlier;
}

// Answers the bytes that this adds.
export async function rememberAnswer(db, claim, answer) {
  const row = merged(claim, { answer: JSON.stringify(answer ?? null) });
  await storeKey(db, row);
  return bytesOf(row);
}

// For a caller who lost an answer, and must learn what became of the write without repeating it.
export async function describeKey(ctx, { key }) {
  const keys = ctx.unscoped.selectFrom('idempotencyKeys').select('heldUntil');
  const row = await keys
    .where('userId', '=', ctx.actor.keyOwnerId)
    .where('key', '=', storedKey(ctx.actor, key))
    .executeTakeFirst();
  const state = row ? (row.heldUntil ? 'unfinished' : 'done') : 'unused';
  return { state, knownSince: addSeconds(ctx.now, -KEY_LIFETIME_SECONDS) };
}
