import { sql } from 'kysely';
import { text } from '../tables.js';

export async function up({ db, dialect, addColumn }) {
  await addColumn('appSettings', 'secretCheck', text());
  // The newest upload whose file the operator has given up as lost.
  await addColumn('appSettings', 'lastLostUploadId', text());

  // Where Socket.IO's adapter leaves an event that is too long for NOTIFY.
  if (dialect !== 'postgres') return;
  await sql`create table if not exists socket_io_attachments (
    id bigserial unique, created_at timestamptz default now(), payload bytea)`.execute(db);
}
