import { sql } from 'kysely';
import { optionalText } from '../tables.js';

export async function up({ db, addColumn }) {
  // When it was first emailed or shared. Sharing was not recorded before, so what is issued counts as sent.
  await addColumn('documents', 'deliveredAt', optionalText());
  await sql`update documents set "deliveredAt" = "sentAt" where "sentAt" is not null`.execute(db);
}
