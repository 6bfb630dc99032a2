import { addSeconds } from '#domain/dates.js';
import { attemptMail, finishMail } from './mail.js';
import { attemptPush, checkPushReceipt } from './push.js';

const AT_ONCE = 4;
// Longer than any attempt can last. A row whose server died is taken up again when it ends.
const LEASE_SECONDS = 300;
const WAITS_SECONDS = [60, 300, 900, 3600, 4 * 3600, 12 * 3600];
const ATTEMPTS = { mail: attemptMail, push: attemptPush, pushReceipt: checkPushReceipt };

async function claim({ database, clock }, channels) {
  const now = clock().toISOString();
  const firstDue = (db) =>
    db
      .selectFrom('outbox')
      .select('id')
      .where('dueAt', '<=', now)
      .where('channel', 'in', channels)
      .orderBy('dueAt')
      .limit(1);
  if (!(await firstDue(database.reader).executeTakeFirst())) return null;
  return database.transaction('outbox', (db) =>
    db
      .updateTable('outbox')
      .set((eb) => ({ dueAt: addSeconds(now, LEASE_SECONDS), attempts: eb('attempts', '+', 1) }))
      .where('id', 'in', firstDue(db))
      .where('dueAt', '<=', now)
      .returningAll()
      .executeTakeFirst(),
  );
}

function afterFailure(row, error, now) {
  const wait = !error.isFinal && WAITS_SECONDS[row.attempts - 1];
  const problem = { problem: error.problem ?? 'unreachable', problemDetail: error.detail ?? '' };
  const status = error.unconfirmed ? 'unconfirmed' : 'failed';
  return wait ? { ...problem, dueAt: addSeconds(now, wait) } : { ...problem, status, dueAt: null };
}

async function deliver(services, row, hooks) {
  const { database, clock, log } = services;
  const changes = await ATTEMPTS[row.channel](services, row, hooks).catch((error) => {
    log.warn({ channel: row.channel, event: row.event, reason: error.message }, 'A message was not delivered');
    return afterFailure(row, error, clock().toISOString());
  });
  if (row.channel === 'mail') return finishMail(services, row, changes, hooks);
  // Nobody looks a push up afterwards.
  await database.transaction('outbox', (db) =>
    (changes.dueAt ? db.updateTable('outbox').set(changes) : db.deleteFrom('outbox'))
      .where('id', '=', row.id)
      .execute(),
  );
}

// Sends all that is due. Mail and push have separate lanes, so a mail server that hangs holds up no push.
export async function drainOutbox(services, channels, hooks) {
  const isOpen = async () => !services.jobs.isStopping() && !(await services.appSettings()).maintenance;
  async function work() {
    for (let row; (await isOpen()) && (row = await claim(services, channels));) await deliver(services, row, hooks);
  }
  const outcomes = await Promise.allSettled(Array.from({ length: AT_ONCE }, work));
  const failure = outcomes.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}
