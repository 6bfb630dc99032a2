import { setTimeout as pause } from 'node:timers/promises';
import { addSeconds } from '#domain/dates.js';
import { filtered } from '#server/db/queries.js';
import { attemptMail, finishMail } from './mail.js';
import { attemptPush, checkPushReceipt } from './push.js';

const AT_ONCE = 4;
// Longer than any attempt can last. A row whose server died is taken up again when it ends.
const LEASE_SECONDS = 300;
const WAITS_SECONDS = [60, 300, 900, 3600, 4 * 3600, 12 * 3600];
const LOOK_EVERY_MS = 250;
const ATTEMPTS = { mail: attemptMail, push: attemptPush, pushReceipt: checkPushReceipt };

const dueIn = (db, channels, now) => db.selectFrom('outbox').where('dueAt', '<=', now).where('channel', 'in', channels);

const isOpen = async (services) => !services.jobs.isStopping() && !(await services.appSettings()).maintenance;

async function claim({ database, clock }, channels, recordId) {
  const now = clock().toISOString();
  const firstDue = (db) =>
    filtered(dueIn(db, channels, now), { recordId })
      .select('id')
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

const outcomeOf = ({ clock, log }, row, attempting) =>
  attempting.catch((error) => {
    log.warn({ channel: row.channel, event: row.event, reason: error.message }, 'A message was not delivered');
    return afterFailure(row, error, clock().toISOString());
  });

async function deliver(services, row, hooks) {
  const changes = await outcomeOf(services, row, ATTEMPTS[row.channel](services, row, hooks));
  if (row.channel === 'mail') return finishMail(services, row, changes, hooks);
  // Nobody looks a push up afterwards.
  await services.database.transaction('outbox', (db) =>
    (changes.dueAt ? db.updateTable('outbox').set(changes) : db.deleteFrom('outbox'))
      .where('id', '=', row.id)
      .execute(),
  );
}

// Sends all that is due. Mail and push have separate lanes, so a mail server that hangs holds up no push.
export async function drainOutbox(services, channels, hooks) {
  async function work() {
    for (let row; (await isOpen(services)) && (row = await claim(services, channels));)
      await deliver(services, row, hooks);
  }
  const outcomes = await Promise.allSettled(Array.from({ length: AT_ONCE }, work));
  const failure = outcomes.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}

// Gives each `recordId` a lane of its own, so that one which hangs holds up only itself. Runs of a job never overlap,
// so this goes on looking for new work while any lane is busy.
export async function drainByRecord(services, channel, { attempt, finish }) {
  const lanes = new Map();
  let failure;
  async function work(recordId) {
    for (let row; (await isOpen(services)) && (row = await claim(services, [channel], recordId));) {
      await finish(services, row, await outcomeOf(services, row, attempt(services, row)));
    }
  }
  async function openLanes() {
    const due = dueIn(services.database.reader, [channel], services.clock().toISOString())
      .select('recordId')
      .distinct();
    for (const { recordId } of await due.execute()) {
      if (lanes.has(recordId)) continue;
      const lane = work(recordId).catch((error) => (failure ??= error));
      lanes.set(
        recordId,
        lane.finally(() => lanes.delete(recordId)),
      );
    }
  }
  do {
    await openLanes().catch((error) => (failure ??= error));
    await Promise.race([Promise.all(lanes.values()), pause(LOOK_EVERY_MS, null, { ref: false })]);
  } while (lanes.size);
  if (failure) throw failure;
}
