import { sql } from 'kysely';

// Earlier releases stored estimates here. SQLite measures the tables once they are gone.
export async function up({ db, dialect }) {
  if (dialect === 'sqlite') await sql`drop table if exists sqlite_stat1`.execute(db);
}
