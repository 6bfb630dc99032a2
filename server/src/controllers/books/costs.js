import { sql } from 'kysely';

// Spelled as in the index that holds those rows.
export const IS_COST = sql`type in ('purchaseInvoice', 'purchaseReturn') and status not in ('draft', 'void') and not imported`;

// A return counts under the category of its bill, whenever that was chosen.
export const CATEGORY = sql`coalesce(documents."categoryId", case when documents.type = 'purchaseReturn' then (
  select "categoryId" from documents as bills where bills.id = documents."sourceDocId") end, 'none')`;
