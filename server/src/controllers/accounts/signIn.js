import { exists } from '#server/db/queries.js';
import { unauthorized } from '#server/errors.js';
import { accountBy, addUser, isActiveMember, usersOf } from './account.js';
import { isPasswordOf } from './passwords.js';
import { demandSecondStep } from './secondStep.js';
import { startSession } from './sessions.js';

export async function accountByCredentials(ctx, { email, password, code }) {
  const account = await accountBy(ctx.unscoped, 'email', email);
  if (!(await isPasswordOf(ctx, account, password))) throw unauthorized('accounts:wrongCredentials');
  await demandSecondStep(ctx, account, code);
  return account;
}

// Always the same workspace, so that a script which signs in does not follow its owner from firm to firm.
async function firstUserOf(ctx, { id, email }) {
  const users = await usersOf(ctx.unscoped, id);
  const usable = users.find(isActiveMember) ?? users.findLast(({ workspaceId }) => !workspaceId);
  if (usable) return usable;
  // Being disabled in one firm does not keep anyone from joining another.
  const invites = ctx.unscoped.selectFrom('invites').where('email', '=', email).where('expiresAt', '>', ctx.now);
  if (await exists(invites)) return addUser(ctx, users[0]);
  throw unauthorized('errors:accountDisabled');
}

export async function signIn(ctx, { device, ...credentials }) {
  const account = await accountByCredentials(ctx, credentials);
  return ctx.transact(async (tx) => startSession(tx, (await firstUserOf(tx, account)).id, device));
}
