import { newId } from '#server/db/scope.js';
import { conflict, forbidden } from '#server/pipeline/errors.js';
import { isInvited } from '../workspace/index.js';
import { hashPassword } from './passwords.js';
import { startSession } from './sessions.js';

export async function signUp(ctx, { email, password, displayName, language = ctx.language }) {
  if (!ctx.config.signUpOpen && !(await isInvited(ctx, email))) throw forbidden('accounts:signUpClosed');
  const passwordHash = await hashPassword(password);
  return ctx.transact(async (tx) => {
    const user = await tx.unscoped
      .insertInto('users')
      .values({
        id: newId(),
        createdAt: ctx.now,
        email,
        passwordHash,
        language,
        displayName: displayName || email.split('@')[0],
      })
      .onConflict((clash) => clash.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!user) throw conflict('accounts:emailTaken', {}, 'email');
    return startSession(tx, user.id);
  });
}
