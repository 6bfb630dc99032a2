import { sql } from 'kysely';
import { integer } from '../tables.js';

export async function up({ db, addColumn }) {
  // The part of creditedAmount that was given up, and not credited.
  await addColumn('documents', 'writtenOff', integer());
  await sql`
    update documents set "writtenOff" = given.amount
    from (
      select "documentId", "workspaceId", sum(credited) as amount from "ledgerEntries"
      where kind = 'writeOff' group by "documentId", "workspaceId"
    ) as given
    where given."documentId" = documents.id and given."workspaceId" = documents."workspaceId"`.execute(db);
  await sql`update documents set "paidOn" = null where "writtenOff" > 0`.execute(db);
}
