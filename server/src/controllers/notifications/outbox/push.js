import { addSeconds } from '#domain/dates.js';

// Expo asks that receipts be fetched no sooner.
const RECEIPT_AFTER_SECONDS = 15 * 60;
const DONE = { dueAt: null };

async function heed({ database }, row, { details, message }) {
  if (details?.error !== 'DeviceNotRegistered') {
    throw Object.assign(new Error(details?.error ?? message), { isFinal: details?.error !== 'MessageRateExceeded' });
  }
  await database.transaction('outbox', (db) =>
    db.deleteFrom('pushTokens').where('token', 'in', row.recipients).execute(),
  );
  return DONE;
}

export async function attemptPush(services, row) {
  const {
    recipients: [token],
    subject: title,
    body,
    details,
  } = row;
  // The phone may have been signed out, or handed to someone else, while this waited.
  const device = await services.database.reader
    .selectFrom('pushTokens')
    .select('sessionId')
    .where('token', '=', token)
    .executeTakeFirst();
  if (device?.sessionId !== details.sessionId) return DONE;

  const ticket = await services.providers.push.send({ to: token, title, body, data: details.data, sound: 'default' });
  if (ticket.status !== 'ok') return heed(services, row, ticket);
  const dueAt = addSeconds(services.clock().toISOString(), RECEIPT_AFTER_SECONDS);
  return { channel: 'pushReceipt', subject: '', body: '', details: { ticketId: ticket.id }, attempts: 0, dueAt };
}

export async function checkPushReceipt(services, row) {
  const receipt = await services.providers.push.receiptOf(row.details.ticketId);
  return receipt?.status === 'error' ? heed(services, row, receipt) : DONE;
}
