import { digest } from '#server/config/secret.js';
import { invalid } from '#server/errors.js';
import { endOtherSessions, ownAccount } from './account.js';

// bcrypt ignores what follows 72 bytes, so it is given a digest of the whole password.
const bcryptInput = (password) => digest(password.normalize('NFC'));

export const hashPassword = ({ providers }, password) => providers.passwords.bcrypt({ text: bcryptInput(password) });

// With no account it does the same work, so the time taken does not tell which emails exist.
export const isPasswordOf = async ({ providers }, account, password) =>
  (await providers.passwords.bcrypt({ text: bcryptInput(password), hash: account?.passwordHash })) === true;

export async function confirmPassword(ctx, password, field = 'password') {
  const account = await ownAccount(ctx);
  if (!(await isPasswordOf(ctx, account, password))) throw invalid({ [field]: 'wrongPassword' });
  return account;
}

export const storePassword = (db, accountId, passwordHash) =>
  db.updateTable('accounts').set({ passwordHash }).where('id', '=', accountId).execute();

// Ends the account's sessions, except one that the change was made from.
export async function replacePassword(ctx, accountId, password) {
  const passwordHash = await hashPassword(ctx, password);
  await ctx.transact(async (tx) => {
    await storePassword(tx.unscoped, accountId, passwordHash);
    await endOtherSessions(tx, accountId);
    if (tx.user) tx.audit('changePassword', 'user', { id: tx.user.id });
  });
}
