import { ScopedDb } from '#server/db/scope.js';
import { holdsValue } from '#server/db/search.js';
import { forgetAccountMail, forgetMentionsOf } from '../notifications/index.js';

const tracesOf = (user) => [user.id, user.email, user.displayName];

const mentions = (column, traces) => (eb) => eb.or(traces.map((trace) => holdsValue(column, trace)));

const without = (traces, json) => JSON.stringify(json, (_, value) => (traces.includes(value) ? null : value));

// Deleting the user blanks `userId`. This takes out what would still say who they were.
async function anonymiseAuditEntries(db, user) {
  const employee = await db.selectFrom('employees').selectAll().where('userId', '=', user.id).executeTakeFirst();
  const isAboutThem = (eb) =>
    eb.or([
      eb('recordId', 'in', [user.id, employee?.id ?? user.id]),
      eb('label', '=', user.email),
      eb.and([eb('recordType', '=', 'shift'), eb('label', '=', employee?.name ?? '')]),
    ]);
  await db.updateTable('auditEntries').set({ recordId: null, label: '', changes: null }).where(isAboutThem).execute();

  const traces = tracesOf(user);
  const mentioning = db.selectFrom('auditEntries').select(['id', 'at', 'changes']);
  for (const { id, at, changes } of await mentioning.where(mentions('changes', traces)).execute()) {
    const blanked = without(traces, changes);
    await db.updateTable('auditEntries').set({ changes: blanked }).where('at', '=', at).where('id', '=', id).execute();
  }
}

// What colleagues' calls answered is kept for their retries. The keys stay, so that a retry still does nothing twice.
async function anonymiseStoredAnswers(unscoped, db, user) {
  const traces = tracesOf(user);
  const stored = await unscoped
    .selectFrom('idempotencyKeys')
    .select(['userId', 'key', 'answer'])
    .where('userId', 'in', db.selectFrom('users').select('id'))
    .where(mentions('answer', traces))
    .execute();
  for (const { userId, key, answer } of stored) {
    const row = unscoped.updateTable('idempotencyKeys').where('userId', '=', userId).where('key', '=', key);
    await row.set({ answer: without(traces, answer) }).execute();
  }
}

// They may have belonged to other workspaces before this one. One that is closing is deleted whole.
export async function anonymiseEverywhere({ unscoped, user, now }, closedId) {
  await forgetAccountMail(unscoped, user.email);
  const entries = unscoped.selectFrom('auditEntries').where('userId', '=', user.id);
  for (const { workspaceId } of await entries.select('workspaceId').distinct().execute()) {
    if (workspaceId === closedId) continue;
    const db = new ScopedDb(unscoped, workspaceId, now);
    await anonymiseAuditEntries(db, user);
    await anonymiseStoredAnswers(unscoped, db, user);
    await forgetMentionsOf(db, user.email);
  }
}
