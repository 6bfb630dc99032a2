import { setTimeout as pause } from 'node:timers/promises';
import { addSeconds } from '#domain/dates.js';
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

async function claim({ database, clock }, channels, narrow) {
  const now = clock().toISOString();
  const firstDue = (db) =>
    narrow(dueIn(db, channels, now))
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

// `lanesFor` takes the query of what is due, and answers [name, narrow] for each lane that should run.
// Runs of a job never overlap, so this goes on looking for new work while any lane is busy.
async function drainInLanes(services, channels, lanesFor, handle) {
  const lanes = new Map();
  let failure;
  async function work(narrow) {
    for (let row; (await isOpen(services)) && (row = await claim(services, channels, narrow));) await handle(row);
  }
  async function openLanes() {
    const due = dueIn(services.database.reader, channels, services.clock().toISOString());
    for (const [name, narrow] of await lanesFor(due)) {
      if (lanes.has(name)) continue;
      const lane = work(narrow).catch((error) => (failure ??= error));
      lanes.set(
        name,
        lane.finally(() => lanes.delete(name)),
      );
    }
  }
  do {
    await openLanes().catch((error) => (failure ??= error));
    await Promise.race([Promise.all(lanes.values()), pause(LOOK_EVERY_MS, null, { ref: false })]);
  } while (lanes.size);
  if (failure) throw failure;
}

async function laneForEach(column, due) {
  const rows = await due.select(column).distinct().execute();
  return rows.map((row) => [row[column], (query) => query.where(column, '=', row[column])]);
}

const sharedLanes = (narrow = (query) => query) => Array.from({ length: AT_ONCE }, (_, index) => [index, narrow]);

const viaOwnMailbox = ({ exists, selectFrom }) =>
  exists(selectFrom('mailboxes').select('id').whereRef('mailboxes.workspaceId', '=', 'outbox.workspaceId'));

// A firm's own mailbox has a lane to itself, so that one which hangs holds up no other firm.
const mailLanes = async (due) => [
  ...sharedLanes((query) => query.where((eb) => eb.not(viaOwnMailbox(eb)))),
  ...(await laneForEach('workspaceId', due.where(viaOwnMailbox))),
];

// Sends all that is due. Mail and push have separate lanes, so a mail server that hangs holds up no push.
export function drainOutbox(services, channels, hooks) {
  const lanesFor = channels.includes('mail') ? mailLanes : () => sharedLanes();
  return drainInLanes(services, channels, lanesFor, (row) => deliver(services, row, hooks));
}

// Gives each `recordId` a lane of its own, so that one which hangs holds up only itself.
export function drainByRecord(services, channel, { attempt, finish }) {
  const handle = async (row) => finish(services, row, await outcomeOf(services, row, attempt(services, row)));
  return drainInLanes(services, [channel], (due) => laneForEach('recordId', due), handle);
}
