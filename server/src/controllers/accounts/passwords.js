import { digest } from '#server/config/secret.js';
import { invalid } from '#server/errors.js';

// bcrypt ignores what follows 72 bytes, so it is given a digest of the whole password.
const bcryptInput = (password) => digest(password.normalize('NFC'));

export const hashPassword = ({ providers }, password) => providers.passwords.bcrypt({ text: bcryptInput(password) });

// With no account it does the same work, so the time taken does not tell which emails exist.
export const isPasswordOf = async ({ providers }, user, password) =>
  (await providers.passwords.bcrypt({ text: bcryptInput(password), hash: user?.passwordHash })) === true;

export async function confirmPassword(ctx, password, field) {
  const user = await ctx.unscoped.selectFrom('users').selectAll().where('id', '=', ctx.user.id).executeTakeFirst();
  if (!(await isPasswordOf(ctx, user, password))) throw invalid({ [field]: 'wrongPassword' });
}

// Ends the user's sessions, except one that the change was made from.
export async function storePassword(db, userId, passwordHash, keptSessionId = '') {
  await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  return db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '<>', keptSessionId)
    .returning('id')
    .execute();
}

export async function replacePassword(ctx, userId, password) {
  const passwordHash = await hashPassword(ctx, password);
  await ctx.transact(async (tx) => {
    const ended = await storePassword(tx.unscoped, userId, passwordHash, ctx.sessionId);
    for (const session of ended) tx.disconnect(`session:${session.id}`);
    tx.audit('changePassword', 'user', { id: userId });
  });
}
