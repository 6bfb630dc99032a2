import { writeAudit } from '#server/pipeline/audit.js';
import { conflict } from '#server/errors.js';
import { accountByCredentials, blankUser, confirmPassword, removeUser, usersOf } from '../accounts/index.js';
import { dropFromChannels } from '../chat/index.js';
import { withdrawInvitesBy, withdrawInvitesTo, workspaceById } from '../workspace/index.js';
import { anonymiseEverywhere } from './anonymise.js';
import { closeIfAlone, outcomeOfLeaving } from './leaveWorkspace.js';

const GRAVEST_FIRST = ['needsOwner', 'closesWorkspace'];

// A context for each of the account's rows, and what leaving would mean there.
async function membershipsOf(ctx, accountId) {
  const memberships = [];
  for (const user of await usersOf(ctx.unscoped, accountId)) {
    const there = ctx.actingAs({ user, workspace: await workspaceById(ctx, user.workspaceId) });
    memberships.push({ there, id: user.workspaceId, name: user.workspaceName, outcome: await outcomeOfLeaving(there) });
  }
  return memberships;
}

export async function previewDeletion(ctx) {
  const workspaces = (await membershipsOf(ctx, ctx.user.accountId)).filter(({ id }) => id);
  const outcome = GRAVEST_FIRST.find((grave) => workspaces.some((it) => it.outcome === grave)) ?? 'leaves';
  return { outcome, workspaces };
}

async function sayGoodbye(ctx) {
  await dropFromChannels(ctx, ctx.user);
  await withdrawInvitesBy(ctx, [ctx.user.id]);
  await withdrawInvitesTo(ctx, ctx.user);
  // Written now, as an entry cannot name a user who is gone.
  await writeAudit(ctx, [{ action: 'delete', recordType: 'user', module: 'settings' }]);
  ctx.emit([`staff:${ctx.workspace.id}`], 'changed');
}

async function eraseUser(ctx) {
  const { accountId } = ctx.user;
  if (await closeIfAlone(ctx)) {
    await anonymiseEverywhere(ctx, ctx.workspace.id);
    await blankUser(ctx, ctx.user);
  } else {
    if (ctx.workspace) await sayGoodbye(ctx);
    await anonymiseEverywhere(ctx);
    await removeUser(ctx, ctx.user);
  }
  const isLast = (await usersOf(ctx.unscoped, accountId)).length === 0;
  if (isLast) await ctx.unscoped.deleteFrom('accounts').where('id', '=', accountId).execute();
}

// The caller's own comes last, as their session goes with it.
async function erase(ctx, accountId) {
  const memberships = await membershipsOf(ctx, accountId);
  if (memberships.some(({ outcome }) => outcome === 'needsOwner')) throw conflict('accounts:lastOwner');
  const isOwn = ({ there }) => Number(there.user.id === ctx.user?.id);
  const contexts = memberships.toSorted((a, b) => isOwn(a) - isOwn(b)).map(({ there }) => there);
  await ctx.transactAsEach(contexts, eraseUser);
}

export async function deleteAccount(ctx, { password }) {
  await erase(ctx, (await confirmPassword(ctx, password)).id);
}

// Someone who is disabled everywhere cannot sign in, so they give their address as well.
export async function deleteDisabledAccount(ctx, credentials) {
  const { id } = await accountByCredentials(ctx, credentials);
  const users = await usersOf(ctx.unscoped, id);
  if (users.some(({ status }) => status === 'active')) throw conflict('accounts:signInToDelete');
  await erase(ctx, id);
}
