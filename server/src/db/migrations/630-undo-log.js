import { sql } from 'kysely';

// For long transactions on SQLite: see undoLog.js.
export async function up({ db, dialect }) {
  if (dialect !== 'sqlite') return;
  await sql`create table "unfinishedWork" (id integer primary key autoincrement)`.execute(db);
  await sql`create table "undoSteps" (
    id integer primary key, work integer not null, "table" text not null, change text not null, "values" text not null
  )`.execute(db);
  await sql`create index "undoSteps_work" on "undoSteps" (work)`.execute(db);
}
