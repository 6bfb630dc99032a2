import { sql } from 'kysely';
import { integer, requiredText } from '../tables.js';

export async function up({ db, table }) {
  // What all issued documents of a type come to. No report can add up to more, so limiting this limits them all.
  await table('issuedTotals', { type: requiredText(), total: integer() }, { key: ['workspaceId', 'type'] });
  await sql`
    insert into "issuedTotals" ("workspaceId", type, total)
    select "workspaceId", type, sum(total) from documents
    where status not in ('draft', 'void') group by "workspaceId", type`.execute(db);
}
