import { sql } from 'kysely';
import { integer } from '../tables.js';

// How many of the day's sales invoices are still unpaid.
export async function up({ db, addColumn }) {
  await addColumn('dailyTotals', 'unpaidCount', integer());
  await sql`
    insert into "dailyTotals" ("workspaceId", date, "unpaidCount")
    select "workspaceId", "issueDate", count(*) from documents
    where unpaid and type = 'salesInvoice' group by "workspaceId", "issueDate"
    on conflict ("workspaceId", date) do update set "unpaidCount" = excluded."unpaidCount"`.execute(db);
}
