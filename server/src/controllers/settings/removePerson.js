import { conflict } from '#server/errors.js';
import { releaseUser } from '../accounts/index.js';
import { dropFromChannels } from '../chat/index.js';
import { unlinkAccount } from '../hr/index.js';
import { demandHoldsAllOf } from '../workspace/index.js';

// Nothing here may still reach them. Their records stay.
export async function takeOut(ctx, user) {
  await dropFromChannels(ctx, user);
  await unlinkAccount(ctx, user);
  await releaseUser(ctx, user);
}

export async function removePerson(ctx, { id }) {
  const user = await ctx.db.find('users', id);
  if (user.roleId) demandHoldsAllOf(ctx, await ctx.db.find('roles', user.roleId));
  if (user.status !== 'disabled') throw conflict('accounts:disableFirst');
  await takeOut(ctx, user);
}
