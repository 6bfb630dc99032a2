import { notFound } from '#server/errors.js';
import { releaseUser } from '../accounts/index.js';
import { withdrawInvite } from '../workspace/index.js';

// Those who have joined, and then those who still may.
export async function listPortalAccess(ctx, { id }) {
  await ctx.db.find('clients', id);
  const ofClient = (table) => ctx.db.selectFrom(table).where('clientId', '=', id).orderBy('id');
  const users = await ofClient('users').select(['id', 'email', 'displayName', 'status']).execute();
  const invites = await ofClient('invites')
    .select(['id', 'email', 'expiresAt'])
    .where('expiresAt', '>', ctx.now)
    .execute();
  return { items: [...users, ...invites.map((invite) => ({ ...invite, status: 'invited' }))], nextCursor: null };
}

export async function withdrawPortalAccess(ctx, { id, accessId }) {
  const [user, invite] = [await ctx.db.get('users', accessId), await ctx.db.get('invites', accessId)];
  if ((user ?? invite)?.clientId !== id) throw notFound();
  await (user ? releaseUser(ctx, user) : withdrawInvite(ctx, invite));
}
