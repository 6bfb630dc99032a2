import { unseal } from '#server/config/sealing.js';
import { unavailable } from '#server/errors.js';

// The firm's own mailbox, or else the operator's server. Mail outside a workspace has only the second.
export const canSendMail = ({ config, workspace }) => Boolean(workspace?.hasMailbox || config.smtpUrl);

export function demandMailServer(ctx) {
  if (!canSendMail(ctx)) throw unavailable('mail:noMailServer');
}

// With its `password`, which is missing if the server's secret has changed since it was saved.
export async function mailboxOf(ctx) {
  const mailbox = ctx.workspace.hasMailbox && (await ctx.db.selectFrom('mailboxes').selectAll().executeTakeFirst());
  return mailbox ? { ...mailbox, ...unseal(ctx, mailbox.sealedSecrets) } : null;
}

export async function ownersAddress(ctx) {
  const staff = ctx.db.selectFrom('users').innerJoin('roles', 'roles.id', 'users.roleId').select('email');
  const owners = staff.where('isOwner', '=', true).where('status', '=', 'active');
  return (await owners.orderBy('users.id').executeTakeFirst())?.email;
}
