import { conflict, forbidden } from '#server/errors.js';
import { confirmPassword, hasColleagues, isLastOwner, releaseEveryone } from '../accounts/index.js';
import { dropUnsent } from '../notifications/index.js';
import { closeWorkspace, withdrawInvitesBy } from '../workspace/index.js';
import { takeOut } from './removePerson.js';

// "leaves", "closesWorkspace", or "needsOwner" for a last owner whose colleagues would be left without one.
export async function outcomeOfLeaving(ctx) {
  // Read again, as checking a password takes a moment in which a role may change.
  const user = ctx.workspace && (await ctx.db.get('users', ctx.user.id));
  if (!user || !(await isLastOwner(ctx, user))) return 'leaves';
  return (await hasColleagues(ctx, user)) ? 'needsOwner' : 'closesWorkspace';
}

// Answers whether the caller was its last member, and so has closed it.
export async function closeIfAlone(ctx) {
  const outcome = await outcomeOfLeaving(ctx);
  if (outcome === 'needsOwner') throw conflict('accounts:lastOwner');
  if (outcome === 'leaves') return false;
  await closeWorkspace(ctx);
  await dropUnsent(ctx);
  await releaseEveryone(ctx);
  return true;
}

export async function leaveWorkspace(ctx, { password, closeWorkspace: agreesToClose }) {
  if (!ctx.workspace) throw forbidden('errors:noWorkspace');
  await confirmPassword(ctx, password);
  await ctx.transact(async (tx) => {
    if (!agreesToClose && (await outcomeOfLeaving(tx)) === 'closesWorkspace') throw conflict('accounts:wouldClose');
    if (await closeIfAlone(tx)) return;
    await withdrawInvitesBy(tx, [tx.user.id]);
    await takeOut(tx, await tx.db.find('users', tx.user.id));
  });
}
