import { addSeconds } from '#domain/dates.js';
import { isModuleOn, mayHavePortal, mayInviteToPortal } from '#domain/permissions.js';
import { digestOfCode, newReadableCode } from '#server/config/readableCodes.js';
import { containing } from '#server/db/queries.js';
import { alphabetical, descending, tablePage } from '#server/db/sorting.js';
import { conflict, forbidden, invalid, Refusal } from '#server/errors.js';
import { sendMail } from '../notifications/index.js';
import { enterWorkspace } from './profile.js';
import { demandHoldsAllOf } from './roles.js';
import { withdrawInvitesTo } from './withdrawInvites.js';

const LIFETIME_SECONDS = 14 * 24 * 3600;

async function checkInvitee(ctx, { roleId, clientId }) {
  if (Boolean(roleId) === Boolean(clientId)) throw invalid({ roleId: 'roleOrClient' });
  if (roleId) {
    ctx.demand('settings', 'create');
    return demandHoldsAllOf(ctx, await ctx.db.find('roles', roleId, 'roleId'));
  }
  if (!isModuleOn(ctx.workspace, 'portal')) throw forbidden('errors:moduleOff');
  if (!mayInviteToPortal(ctx.role)) throw forbidden();
  if (!mayHavePortal(await ctx.db.find('clients', clientId, 'clientId'))) throw conflict('accounts:noPortalForThem');
}

async function mailInvite(ctx, { id, email, clientId }, values) {
  const client = clientId && (await ctx.db.get('clients', clientId));
  return sendMail(ctx, {
    to: email,
    event: client ? 'portalInvite' : 'staffInvite',
    language: client?.language,
    values: { sender: { name: ctx.user.displayName }, invite: values },
    recordId: id,
    optional: true,
  });
}

export async function createInvite(ctx, input) {
  await checkInvitee(ctx, input);
  const code = newReadableCode();
  const invite = await ctx.db.create('invites', {
    ...input,
    email: input.email.toLowerCase(),
    codeDigest: digestOfCode(code),
    byUserId: ctx.user.id,
    expiresAt: addSeconds(ctx.now, LIFETIME_SECONDS),
  });
  ctx.audit('create', 'invite', invite, { label: invite.email });
  const url = `${ctx.config.publicUrl}/join?code=${code}`;
  const mail = await mailInvite(ctx, invite, { code, link: url });
  return { ...invite, code, url, emailQueued: Boolean(mail?.dueAt) && !mail.problem };
}

export const inviteMailHooks = {
  async check(ctx, _, { recordId }) {
    const invite = await ctx.db.get('invites', recordId);
    return invite?.expiresAt > ctx.now ? {} : null;
  },
};

const refusedCode = (status, key, params) => new Refusal(status, key, { params, problems: { code: { key, params } } });

// A code admits only the address that it was made for.
export async function findInvite(ctx, { code, email }) {
  const open = ctx.unscoped.selectFrom('invites').selectAll().where('expiresAt', '>', ctx.now);
  const invite = await open.where('codeDigest', '=', digestOfCode(code)).executeTakeFirst();
  if (!invite) throw refusedCode(404, 'accounts:inviteExpired');
  if (invite.email !== email) throw refusedCode(403, 'accounts:inviteForAnother', { email });
  return invite;
}

export async function redeemInvite(ctx, code) {
  const invite = await findInvite(ctx, { code, email: ctx.user.email });
  await enterWorkspace(ctx, invite.workspaceId);
  await withdrawInvitesTo(ctx, invite);
  return invite;
}

export const INVITE_TABLE = {
  ids: ['invites.id'],
  indexed: { expiresAt: descending('invites.id') },
  sorted: { email: 'email', roleName: alphabetical('roles.name') },
};

// The open invitations to staff. A code is stored only as a digest, so it cannot be shown again.
export function listInvites(ctx, input) {
  const open = ctx.db
    .selectFrom('invites')
    .innerJoin('roles', 'roles.id', 'invites.roleId')
    .selectAll('invites')
    .select('roles.name as roleName')
    .where('expiresAt', '>', ctx.now);
  return tablePage(ctx, containing(open, input.q, ['email']), input, INVITE_TABLE);
}
