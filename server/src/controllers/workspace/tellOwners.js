import { notify, sendMail } from '../notifications/index.js';

const BANK_DETAILS = ['iban', 'bic', 'paymentInstructions'];

// For changes to where clients' money goes. An owner hears even of their own, as it may be a thief with their password.
// Only a first set-up spares them the notification.
export async function tellOwners(ctx, { event, values, link, isFirst }) {
  const owners = await ctx.db
    .selectFrom('users')
    .innerJoin('roles', 'roles.id', 'users.roleId')
    .select(['users.id', 'email', 'language'])
    .where('isOwner', '=', true)
    .where('status', '=', 'active')
    .execute();
  const { displayName, email } = ctx.user;
  const name = ctx.actor.apiKey ? `${displayName} (API: ${ctx.actor.apiKey.name})` : displayName;
  const news = { event, values: { ...values, user: { name, email } } };
  await notify(ctx, { ...news, link, userIds: owners.map(({ id }) => id), evenTheCause: !isFirst });
  for (const { email: to, language } of owners) await sendMail(ctx, { ...news, to, language, optional: true });
}

export async function tellOwnersOfBankDetails(ctx, before, after) {
  if (BANK_DETAILS.every((name) => before[name] === after[name])) return;
  const isFirst = BANK_DETAILS.every((name) => !before[name]);
  await tellOwners(ctx, { event: 'bankDetailsChanged', link: '/settings/audit', isFirst });
}
