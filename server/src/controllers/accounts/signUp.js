import { newId } from '#server/db/scope.js';
import { conflict, Refusal } from '#server/errors.js';
import { findInvite } from '../workspace/index.js';
import { hashPassword } from './passwords.js';
import { startSession } from './sessions.js';

async function demandInvite(ctx, { code, email }) {
  if (!code) throw new Refusal(403, 'accounts:signUpClosed', { problems: { code: 'accounts:signUpClosed' } });
  await findInvite(ctx, { code, email });
}

export async function signUp(ctx, { email, password, code, displayName, language = ctx.language }) {
  if (!ctx.config.signUpOpen) await demandInvite(ctx, { code, email });
  const passwordHash = await hashPassword(ctx, password);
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
