import { optionalText } from '../tables.js';

// Two firms may have one name, so the workspace that a user was taken out of is known by its id.
export async function up({ addColumn, db }) {
  await addColumn('users', 'removedFromId', optionalText());
  const lastWorkedIn = (eb) =>
    eb
      .selectFrom('auditEntries')
      .select('workspaceId')
      .whereRef('userId', '=', 'users.id')
      .orderBy('at', 'desc')
      .limit(1);
  await db.updateTable('users').set({ removedFromId: lastWorkedIn }).where('workspaceId', 'is', null).execute();
}
