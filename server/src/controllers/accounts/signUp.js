import { newId } from '#server/db/scope.js';
import { conflict, Refusal } from '#server/errors.js';
import { findInvite } from '../workspace/index.js';
import { addUser } from './account.js';
import { hashPassword } from './passwords.js';
import { startSession } from './sessions.js';

async function demandInvite(ctx, { code, email }) {
  if (!code) throw new Refusal(403, 'accounts:signUpClosed', { problems: { code: 'accounts:signUpClosed' } });
  await findInvite(ctx, { code, email });
}

export async function signUp(ctx, { email, password, code, displayName, device, language = ctx.language }) {
  if (!ctx.config.signUpOpen) await demandInvite(ctx, { code, email });
  const passwordHash = await hashPassword(ctx, password);
  return ctx.transact(async (tx) => {
    const account = await tx.unscoped
      .insertInto('accounts')
      .values({ id: newId(), createdAt: ctx.now, email, passwordHash })
      .onConflict((clash) => clash.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!account) throw conflict('accounts:emailTaken', {}, 'email');
    const person = { accountId: account.id, email, language, displayName: displayName || email.split('@')[0] };
    await addUser(tx, person, { id: account.id });
    return startSession(tx, account.id, device);
  });
}
