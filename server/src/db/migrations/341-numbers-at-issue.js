import { flag, integer, requiredText } from '../tables.js';

export async function up({ db, addColumn, table }) {
  // SQLite does this since 3.53, which better-sqlite3 brings with it, and rewrites no row for it.
  await db.schema
    .alterTable('documents')
    .alterColumn('number', (column) => column.dropNotNull())
    .execute();
  await addColumn('documentCounters', 'numberAtIssue', flag());
  await table(
    'yearlyCounters',
    { type: requiredText(), year: requiredText(), lastSerial: integer() },
    { key: ['workspaceId', 'type', 'year'] },
  );
}
