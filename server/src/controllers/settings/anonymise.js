import { sql } from 'kysely';
import { holdsText } from '#server/db/search.js';

// Deleting the user blanks `userId`. This takes out what would still say who they were.
export async function anonymiseAuditEntries(db, user) {
  const employee = await db.selectFrom('employees').selectAll().where('userId', '=', user.id).executeTakeFirst();
  const isAboutThem = (eb) =>
    eb.or([
      eb('recordId', 'in', [user.id, employee?.id ?? user.id]),
      eb('label', '=', user.email),
      eb.and([eb('recordType', '=', 'shift'), eb('label', '=', employee?.name ?? '')]),
    ]);
  await db.updateTable('auditEntries').set({ recordId: null, label: '', changes: null }).where(isAboutThem).execute();

  const traces = [user.id, user.email, user.displayName];
  const mentions = (trace) => holdsText(sql`cast(changes as text)`, JSON.stringify(trace));
  const mentioning = db.selectFrom('auditEntries').select(['id', 'at', 'changes']);
  for (const { id, at, changes } of await mentioning.where((eb) => eb.or(traces.map(mentions))).execute()) {
    const blanked = JSON.stringify(changes, (_, value) => (traces.includes(value) ? null : value));
    await db.updateTable('auditEntries').set({ changes: blanked }).where('at', '=', at).where('id', '=', id).execute();
  }
}
