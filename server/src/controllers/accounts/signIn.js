import { unauthorized } from '#server/errors.js';
import { isPasswordOf } from './passwords.js';
import { startSession } from './sessions.js';

export const userByEmail = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export async function userByCredentials(ctx, { email, password }) {
  const user = await userByEmail(ctx.unscoped, email);
  if (!(await isPasswordOf(ctx, user, password))) throw unauthorized('accounts:wrongCredentials');
  return user;
}

export async function signIn(ctx, credentials) {
  const { id } = await userByCredentials(ctx, credentials);
  return ctx.transact((tx) => startSession(tx, id));
}
