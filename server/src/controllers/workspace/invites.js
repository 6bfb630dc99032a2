import { randomInt } from 'node:crypto';
import { addSeconds } from '#domain/dates.js';
import { isModuleOn } from '#domain/permissions.js';
import { digest } from '#server/config/secret.js';
import { containing, exists, page } from '#server/db/queries.js';
import { forbidden, invalid, Refusal } from '#server/pipeline/errors.js';
import { sendMail } from '../notifications/index.js';
import { demandHoldsAllOf } from './roles.js';

const LIFETIME_SECONDS = 14 * 24 * 3600;
// No letters or digits that look alike: people read these codes aloud and type them.
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

const randomGroup = () => Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
const digestOf = (code) => digest(code.toUpperCase().replace(/[\s-]/g, ''));
const openInvites = (ctx) => ctx.unscoped.selectFrom('invites').where('expiresAt', '>', ctx.now);

async function checkInvitee(ctx, { roleId, clientId }) {
  if (Boolean(roleId) === Boolean(clientId)) throw invalid({ roleId: 'roleOrClient' });
  if (roleId) {
    ctx.demand('settings', 'create');
    return demandHoldsAllOf(ctx, await ctx.db.find('roles', roleId, 'roleId'));
  }
  if (!isModuleOn(ctx.workspace, 'portal')) throw forbidden('errors:moduleOff');
  // The code opens the client's invoices and proposals, so its maker must be able to see both.
  if (!ctx.role.isOwner) ['invoices', 'proposals'].forEach((area) => ctx.demand(area, 'view'));
  ctx.area = 'settings';
  await ctx.db.find('clients', clientId, 'clientId');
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
  const code = [randomGroup(), randomGroup(), randomGroup()].join('-');
  const invite = await ctx.db.create('invites', {
    ...input,
    email: input.email.toLowerCase(),
    codeDigest: digestOf(code),
    byUserId: ctx.user.id,
    expiresAt: addSeconds(ctx.now, LIFETIME_SECONDS),
  });
  ctx.audit('create', 'invite', invite, { label: invite.email });
  const url = `${ctx.config.publicUrl}/join?code=${code}`;
  const mail = await mailInvite(ctx, invite, { code, link: url });
  return { ...invite, code, url, emailQueued: Boolean(mail?.dueAt) && !mail.problem };
}

export const isInvited = (ctx, email) => exists(openInvites(ctx).where('email', '=', email));

export async function redeemInvite(ctx, code) {
  const invite = await openInvites(ctx).selectAll().where('codeDigest', '=', digestOf(code)).executeTakeFirst();
  if (!invite) throw new Refusal(404, 'accounts:inviteExpired', { problems: { code: 'accounts:inviteExpired' } });
  ctx.enter(
    await ctx.unscoped.selectFrom('workspaces').selectAll().where('id', '=', invite.workspaceId).executeTakeFirst(),
  );
  await ctx.db.remove('invites', invite.id);
  return invite;
}

export async function withdrawInvite(ctx, invite) {
  await ctx.db.remove('invites', invite.id);
  ctx.audit('delete', 'invite', invite, { label: invite.email });
}

// The open invitations to staff. A code is stored only as a digest, so it cannot be shown again.
export function listInvites(ctx, input) {
  const open = ctx.db
    .selectFrom('invites')
    .innerJoin('roles', 'roles.id', 'invites.roleId')
    .selectAll('invites')
    .select('roles.name as roleName')
    .where('expiresAt', '>', ctx.now);
  return page(containing(open, input.q, ['email']), input, ['invites.id'], 'desc');
}

export const deleteInvite = async (ctx, { id }) => withdrawInvite(ctx, await ctx.db.find('invites', id));

export const withdrawInvitesBy = (ctx, user) =>
  ctx.db.deleteFrom('invites').where('byUserId', '=', user.id).where('roleId', 'is not', null).execute();
