import { sql } from 'kysely';

// Analyses each table that has no statistics, or has grown or shrunk tenfold since. So it seldom has anything to do.
export async function analyzeChangedTables(db) {
  // In full: from a sample, SQLite takes `workspaceId = ?` to match no more rows than the sample has.
  await sql`pragma optimize = 0x10002`.execute(db);
  // With this table SQLite plans a statement again for each value. Dropping it also has the other connections
  // read the new statistics.
  await sql`drop table if exists sqlite_stat4`.execute(db);
}
