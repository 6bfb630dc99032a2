import { isSameSecret, keyFor, sign } from '#server/config/secret.js';
import { invalid } from '#server/errors.js';
import { canSendMail, sendMail } from '../notifications/index.js';
import { accountBy, usersOf } from './account.js';
import { replacePassword } from './passwords.js';

const LIFETIME_MS = 3600_000;

// Signing the current hash makes a code work once: using it changes the hash.
function codeFor(ctx, account, expiry) {
  const signature = sign(
    keyFor(ctx.config.secret, 'password resets'),
    `${account.id}.${expiry}.${account.passwordHash}`,
  );
  return `${account.id}.${expiry}.${signature}`;
}

export async function requestPasswordReset(ctx, { email }) {
  const mailAvailable = canSendMail(ctx);
  const account = mailAvailable && (await accountBy(ctx.unscoped, 'email', email));
  if (account) {
    const [{ language }] = await usersOf(ctx.unscoped, account.id);
    const link = `${ctx.config.publicUrl}/reset-password?code=${codeFor(ctx, account, Date.parse(ctx.now) + LIFETIME_MS)}`;
    await sendMail(ctx, {
      to: account.email,
      event: 'passwordReset',
      language,
      values: { reset: { link } },
    });
  }
  return { mailAvailable };
}

export async function resetPassword(ctx, { code, password }) {
  const [id, expiry] = code.split('.');
  const account = await accountBy(ctx.unscoped, 'id', id);
  const isGood = account && Number(expiry) > Date.parse(ctx.now) && isSameSecret(code, codeFor(ctx, account, expiry));
  if (!isGood) throw invalid({ code: 'accounts:resetExpired' });
  await replacePassword(ctx, account.id, password);
}
