import { digestOfCode } from '#server/config/readableCodes.js';
import { unseal } from '#server/config/sealing.js';
import { Refusal } from '#server/errors.js';

const STEP_MS = 30_000;
// By account alone: only someone who knows the password gets this far.
const GUESSES = [
  { name: 'codeGuesses', points: 10, seconds: 900 },
  { name: 'codeGuessesDaily', points: 50, seconds: 86_400 },
];

// To someone who is signed in, 401 would mean that their token has expired.
const refusal = (ctx, key) => new Refusal(ctx.user ? 400 : 401, key, { problems: { code: key } });

// The half minute that this code of the authenticator app belongs to, if it is within one of now.
async function stepOf(ctx, { id, sealedCodeSecret }, token) {
  const secret = sealedCodeSecret && unseal(ctx, sealedCodeSecret, id);
  if (!secret) return null;
  const { TOTP } = await import('otpauth');
  const timestamp = Date.parse(ctx.now);
  const drift = new TOTP({ secret }).validate({ token, timestamp, window: 1 });
  return drift === null ? null : Math.floor(timestamp / STEP_MS) + drift;
}

// Checking and spending are one statement, so two calls cannot both use a code.
async function spendingOf(ctx, account, code) {
  const digits = code.replace(/\s/g, '');
  if (!/^\d{6}$/.test(digits)) {
    return (db) =>
      db.deleteFrom('recoveryCodes').where('accountId', '=', account.id).where('codeDigest', '=', digestOfCode(code));
  }
  const step = await stepOf(ctx, account, digits);
  if (step === null) return null;
  return (db) =>
    db
      .updateTable('accounts')
      .set({ lastCodeStep: step })
      .where('id', '=', account.id)
      .where('lastCodeStep', '<', step);
}

// Takes a code of the app or a recovery code, each once. Call it outside a transaction.
export async function spendCode(ctx, account, code) {
  if (!code) throw refusal(ctx, 'accounts:codeRequired');
  for (const limit of GUESSES) await ctx.limit(limit, account.id);
  const spend = await spendingOf(ctx, account, code);
  const spent = spend && (await ctx.transact((tx) => spend(tx.unscoped).returningAll().executeTakeFirst()));
  if (!spent) throw refusal(ctx, 'accounts:wrongCode');
}

export const demandSecondStep = (ctx, account, code) => account.twoStepSince && spendCode(ctx, account, code);
