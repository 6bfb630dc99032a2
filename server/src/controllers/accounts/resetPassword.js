import { isSameSecret, keyFor, sign } from '#server/config/secret.js';
import { invalid } from '#server/errors.js';
import { canSendMail, sendMail } from '../notifications/index.js';
import { replacePassword } from './passwords.js';
import { userByEmail } from './signIn.js';

const LIFETIME_MS = 3600_000;

// Signing the current hash makes a code work once: using it changes the hash.
function codeFor(ctx, user, expiry) {
  const signature = sign(keyFor(ctx.config.secret, 'password resets'), `${user.id}.${expiry}.${user.passwordHash}`);
  return `${user.id}.${expiry}.${signature}`;
}

export async function requestPasswordReset(ctx, { email }) {
  const mailAvailable = canSendMail(ctx);
  const user = mailAvailable && (await userByEmail(ctx.unscoped, email));
  if (user) {
    const link = `${ctx.config.publicUrl}/reset-password?code=${codeFor(ctx, user, Date.parse(ctx.now) + LIFETIME_MS)}`;
    await sendMail(ctx, {
      to: user.email,
      event: 'passwordReset',
      language: user.language,
      values: { reset: { link } },
    });
  }
  return { mailAvailable };
}

export async function resetPassword(ctx, { code, password }) {
  const [id, expiry] = code.split('.');
  const user = await ctx.unscoped.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  const isGood = user && Number(expiry) > Date.parse(ctx.now) && isSameSecret(code, codeFor(ctx, user, expiry));
  if (!isGood) throw invalid({ code: 'accounts:resetExpired' });
  await replacePassword(ctx, user.id, password);
}
