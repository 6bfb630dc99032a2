import { writeAudit } from '#server/pipeline/audit.js';
import { conflict } from '#server/errors.js';
import { callerOf } from '#server/pipeline/identify.js';
import {
  blankUser,
  confirmPassword,
  hasColleagues,
  isLastOwner,
  releaseEveryone,
  removeUser,
  userByCredentials,
  userByEmail,
} from '../accounts/index.js';
import { dropFromChannels } from '../chat/index.js';
import { dropUnsent } from '../notifications/index.js';
import { closeWorkspace, enterWorkspace, withdrawInvitesBy, withdrawInvitesTo } from '../workspace/index.js';
import { anonymiseEverywhere } from './anonymise.js';

// "leaves", "closesWorkspace", or "needsOwner" for a last owner whose colleagues would be left without one.
async function outcomeFor(ctx, user) {
  if (!ctx.workspace || !(await isLastOwner(ctx, user))) return 'leaves';
  return (await hasColleagues(ctx, user)) ? 'needsOwner' : 'closesWorkspace';
}

export const previewDeletion = async (ctx) => ({ outcome: await outcomeFor(ctx, ctx.user) });

async function leaveWorkspace(ctx) {
  await dropFromChannels(ctx, ctx.user);
  await withdrawInvitesBy(ctx, [ctx.user.id]);
  await withdrawInvitesTo(ctx, ctx.user);
  // Written now, as an entry cannot name a user who is gone.
  await writeAudit(ctx, [{ action: 'delete', recordType: 'user', module: 'settings' }]);
  ctx.emit([`staff:${ctx.workspace.id}`], 'changed');
}

async function leave(ctx) {
  if (ctx.workspace) await leaveWorkspace(ctx);
  await anonymiseEverywhere(ctx);
  await removeUser(ctx, ctx.user);
}

async function closeAndLeave(ctx) {
  await closeWorkspace(ctx);
  await dropUnsent(ctx);
  await releaseEveryone(ctx);
  await anonymiseEverywhere(ctx, ctx.workspace.id);
  await blankUser(ctx, ctx.user);
}

export async function deleteAccount(ctx, { password }) {
  await confirmPassword(ctx, password, 'password');
  await ctx.transact(async (tx) => {
    // Checking the password took a moment, in which their role or workspace may have changed.
    const { user } = await callerOf(tx.unscoped, ctx.sessionId);
    if (user.workspaceId !== ctx.user.workspaceId) throw conflict('errors:staleVersion');
    const outcome = await outcomeFor(tx, user);
    if (outcome === 'needsOwner') throw conflict('accounts:lastOwner');
    await (outcome === 'closesWorkspace' ? closeAndLeave(tx) : leave(tx));
  });
}

// Someone who is disabled cannot sign in, so they give their address as well.
export async function deleteDisabledAccount(ctx, credentials) {
  const { id } = await userByCredentials(ctx, credentials);
  await ctx.transact(async (tx) => {
    const user = await userByEmail(tx.unscoped, credentials.email);
    if (user?.id !== id || user.status !== 'disabled') throw conflict('accounts:signInToDelete');
    tx.user = user;
    await enterWorkspace(tx, user.workspaceId);
    await leave(tx);
  });
}
