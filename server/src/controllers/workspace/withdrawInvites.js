import { mayInviteToPortal } from '#domain/permissions.js';

// A withdrawn invitation's mail is dropped when its turn comes: see inviteMailHooks.
const invites = (ctx) => ctx.db.deleteFrom('invites');

// Answers how many of them were still open.
async function withdraw(ctx, query) {
  const withdrawn = await query.returning('expiresAt').execute();
  return withdrawn.filter(({ expiresAt }) => expiresAt > ctx.now).length;
}

// The same address may have been invited twice, to the staff or to one client's portal.
export async function withdrawInvite(ctx, invite) {
  const { email, clientId } = invite;
  await withdraw(
    ctx,
    invites(ctx)
      .where('email', '=', email)
      .where('clientId', clientId ? '=' : 'is', clientId),
  );
  ctx.audit('delete', 'invite', invite, { label: email });
}

export const deleteInvite = async (ctx, { id }) => withdrawInvite(ctx, await ctx.db.find('invites', id));

export const withdrawInvitesTo = (ctx, { email }) => withdraw(ctx, invites(ctx).where('email', '=', email));

export const withdrawInvitesFor = (ctx, client) => withdraw(ctx, invites(ctx).where('clientId', '=', client.id));

// A code that they made would let them back in with what they have just lost. `role` is what they hold now, if anything.
export async function withdrawInvitesBy(ctx, userIds, role) {
  const theirs = invites(ctx).where('byUserId', 'in', userIds);
  const count = await withdraw(ctx, mayInviteToPortal(role) ? theirs.where('roleId', 'is not', null) : theirs);
  if (count) ctx.warn('accounts:invitesWithdrawn', { count });
}
