import { optionalText } from '../tables.js';

// The name of the workspace that an account was last taken out of, until it joins another.
export async function up({ addColumn, db }) {
  await addColumn('users', 'removedFrom', optionalText());
  const lastWorkedIn = (eb) =>
    eb
      .selectFrom('auditEntries')
      .innerJoin('workspaces', 'workspaces.id', 'auditEntries.workspaceId')
      .select('workspaces.name')
      .whereRef('auditEntries.userId', '=', 'users.id')
      .orderBy('auditEntries.at', 'desc')
      .limit(1);
  await db.updateTable('users').set({ removedFrom: lastWorkedIn }).where('workspaceId', 'is', null).execute();
}
