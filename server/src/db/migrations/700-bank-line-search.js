import { sql } from 'kysely';
import { text } from '../tables.js';

export async function up({ db, addColumn }) {
  await addColumn('bankLines', 'searchText', text());
  await sql`update "bankLines" set "searchText" = lower("text" || ' ' || counterparty)`.execute(db);
}
