import { addSeconds } from '#domain/dates.js';
import { readHeading } from '#server/formats/mail/heading.js';
import { sortParts } from '#server/formats/mail/parts.js';
import { limitMbOf, MB } from '#server/pipeline/storage.js';
import { mailboxOf, notify } from '../notifications/index.js';
import { foldersOf } from './folders.js';
import { takeIn } from './takeIn.js';

const [EVERY_SECONDS, LEASE_SECONDS, AFTER_FAILURE_SECONDS] = [60, 300, 300];
// One full mailbox must not keep the others waiting.
const TURN_MS = 20_000;
const MOST_TRIES = 12;
const DAY_SECONDS = 86_400;

export const dueMailboxes = (db, now) =>
  db.selectFrom('mailboxes').select('workspaceId').where('readDueAt', '<=', now).orderBy('readDueAt').execute();

async function claim(tx) {
  const due = tx.db.updateTable('mailboxes').where('readDueAt', '<=', tx.now);
  const claimed = await due
    .set({ readDueAt: addSeconds(tx.now, LEASE_SECONDS) })
    .returning('id')
    .executeTakeFirst();
  return claimed && mailboxOf(tx);
}

// False if the owner has stopped or changed the reading, or another server has taken it over.
const save = (ctx, { readDueAt }, changes) =>
  ctx.transact((tx) =>
    tx.db.updateTable('mailboxes').set(changes).where('readDueAt', '=', readDueAt).returning('id').executeTakeFirst(),
  );

// A folder that was renumbered is gone through again, from a day before the last complete reading.
function positionIn({ positions, readingSince, readAt }, path, { uidValidity }) {
  if (positions[path]?.uidValidity === uidValidity) return positions[path];
  return { uidValidity, lastUid: 0, notBefore: [readingSince, addSeconds(readAt, -DAY_SECONDS)].sort()[1] };
}

async function messageAt(session, uid, { notBefore }) {
  const outline = await session.outline(uid);
  const heading = outline?.bodyStructure && outline.headers && (await readHeading(outline.headers));
  if (!heading) return null;
  const arrivedAt = new Date(outline.internalDate).getTime() || Date.now();
  // A move to another server may date every message anew. Mail counts in whole seconds.
  if (Math.min(arrivedAt, heading.writtenAt || arrivedAt) + 1000 <= Date.parse(notBefore)) return null;
  const read = (part, mostBytes) => session.part(uid, part, mostBytes);
  return { ...heading, ...sortParts(outline.bodyStructure), arrivedAt: new Date(arrivedAt).toISOString(), read };
}

// One message that always fails must not hold up all that follow it.
const giveUp = (ctx) =>
  ctx.transact((tx) => notify(tx, { event: 'mailPassedOver', area: 'settings', link: '/mailbox' }));

// Answers whether it got to the end.
async function readFolder(ctx, session, mailbox, folder, endsAt) {
  const { path } = folder;
  const present = await session.open(path);
  let position = positionIn(mailbox, path, present);
  const moveTo = (next) => save(ctx, mailbox, { positions: Object.assign(mailbox.positions, { [path]: next }) });
  // A search goes by whole days, in the mail server's time zone.
  const since = position.notBefore && new Date(addSeconds(position.notBefore, -DAY_SECONDS));
  const uids = present.lastUid <= position.lastUid ? [] : await session.uidsAfter(position.lastUid, since);
  for (const uid of uids) {
    const { failing, ...before } = position;
    const tries = failing?.uid === uid ? failing.tries : 0;
    try {
      const message = tries < MOST_TRIES ? await messageAt(session, uid, position) : await giveUp(ctx);
      if (message) await takeIn(ctx, { mailbox, folder, message });
    } catch (error) {
      await moveTo({ ...before, failing: { uid, tries: tries + 1 } });
      throw error;
    }
    position = { ...before, lastUid: uid };
    if (!(await moveTo(position)) || performance.now() > endsAt) return false;
  }
  if (position.notBefore) await moveTo({ ...present, lastUid: Math.max(present.lastUid, uids.at(-1) ?? 0) });
  return true;
}

async function isFull(ctx) {
  const limit = limitMbOf(ctx.config, ctx.workspace) * MB;
  return ctx.workspace.storedBytes >= limit && (await ctx.bytesStored()) >= limit;
}

async function readAll(ctx, mailbox) {
  if (!mailbox.password) return { readProblem: 'signIn' };
  if (await isFull(ctx)) return { readProblem: 'storageFull' };
  return ctx.providers.imap.visit(mailbox, async (session) => {
    const endsAt = performance.now() + TURN_MS;
    for (const folder of await foldersOf(session, mailbox)) {
      if (!(await readFolder(ctx, session, mailbox, folder, endsAt))) return { readProblem: null };
    }
    return { readProblem: null, readAt: ctx.now };
  });
}

export async function readMailbox(ctx) {
  const mailbox = await ctx.transact(claim);
  if (!mailbox) return;
  const outcome = await readAll(ctx, mailbox).catch((error) => {
    if (!error.problem) ctx.log.error({ stack: error.stack }, 'A mail could not be taken in');
    return { readProblem: error.problem ?? 'notStored' };
  });
  // A wrong password is not tried again, which gets accounts locked.
  const isLockedOut = outcome.readProblem === 'signIn';
  const wait = outcome.readProblem ? AFTER_FAILURE_SECONDS : EVERY_SECONDS;
  await ctx.transact(async (tx) => {
    const isSaved = await save(tx, mailbox, { ...outcome, readDueAt: isLockedOut ? null : addSeconds(tx.now, wait) });
    if (isSaved && isLockedOut) await notify(tx, { event: 'readingStopped', area: 'settings', link: '/mailbox' });
  });
}
