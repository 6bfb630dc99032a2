import { ScopedDb } from '#server/db/scope.js';
import { writeAudit } from '#server/pipeline/audit.js';
import { conflict } from '#server/pipeline/errors.js';
import { callerOf } from '#server/pipeline/identify.js';
import {
  blankUser,
  confirmPassword,
  hasColleagues,
  isLastOwner,
  releaseEveryone,
  removeUser,
} from '../accounts/index.js';
import { deleteLoneChannels } from '../chat/index.js';
import { dropUnsent } from '../notifications/index.js';
import { closeWorkspace, withdrawInvitesBy } from '../workspace/index.js';
import { anonymiseAuditEntries } from './anonymise.js';

// "leaves", "closesWorkspace", or "needsOwner" for a last owner whose colleagues would be left without one.
async function outcomeFor(ctx, user) {
  if (!ctx.workspace || !(await isLastOwner(ctx, user))) return 'leaves';
  return (await hasColleagues(ctx, user)) ? 'needsOwner' : 'closesWorkspace';
}

export const previewDeletion = async (ctx) => ({ outcome: await outcomeFor(ctx, ctx.user) });

async function leaveWorkspace(ctx) {
  await deleteLoneChannels(ctx);
  await withdrawInvitesBy(ctx, ctx.user);
  // Written now, as an entry cannot name a user who is gone.
  await writeAudit(ctx, [{ action: 'delete', recordType: 'user', module: 'settings' }]);
  ctx.emit([`staff:${ctx.workspace.id}`], 'changed');
}

// They may have been a portal user of other workspaces before this one.
async function anonymiseEverywhere(ctx, closedId) {
  const entries = ctx.unscoped.selectFrom('auditEntries').where('userId', '=', ctx.user.id);
  for (const { workspaceId } of await entries.select('workspaceId').distinct().execute()) {
    if (workspaceId === closedId) continue;
    await anonymiseAuditEntries(new ScopedDb(ctx.unscoped, workspaceId, ctx.now), ctx.user);
  }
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
    if (outcome === 'closesWorkspace') return closeAndLeave(tx);
    if (tx.workspace) await leaveWorkspace(tx);
    await anonymiseEverywhere(tx);
    await removeUser(tx, user);
  });
}
