import { sql } from 'kysely';
import { TEMPLATE_EVENTS } from '#domain/templateEvents.js';
import { holdsText, holdsValue } from '#server/db/search.js';

const ACCOUNT_EVENTS = Object.keys(TEMPLATE_EVENTS).filter((event) => TEMPLATE_EVENTS[event].secret);

const accountMailTo = (query, email) =>
  query.where('event', 'in', ACCOUNT_EVENTS).where(holdsValue('recipients', email));

// Password resets, which belong to no workspace.
export const forgetAccountMail = (unscoped, email) =>
  accountMailTo(unscoped.deleteFrom('outbox').where('workspaceId', 'is', null), email).execute();

// One workspace's invitations to a deleted account, its news of them, and their address on the replies that they wrote.
// Where an invoice went is the firm's own record.
export async function forgetMentionsOf(db, email) {
  const namesThem = holdsText(sql.ref('body'), email);
  await accountMailTo(db.deleteFrom('outbox'), email).execute();
  await db.deleteFrom('outbox').where('channel', '<>', 'mail').where(namesThem).execute();
  await db
    .deleteFrom('notifications')
    .where('event', 'in', ['staffJoined', 'portalJoined', 'mailFailed'])
    .where(namesThem)
    .execute();

  const sent = await db.selectFrom('outbox').select(['id', 'details']).where(holdsValue('details', email)).execute();
  for (const mail of sent.filter(({ details }) => details.replyTo === email)) {
    await db.update('outbox', mail, { details: { ...mail.details, replyTo: null } });
  }
}
