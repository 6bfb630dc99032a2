import { sql } from 'kysely';
import { total } from '#server/db/queries.js';

// What a split invoice's later instalments still hold back.
export const notYetDue = (today) => sql`(select coalesce(sum("baseAmount"), 0) from instalments
  where instalments."documentId" = documents.id and instalments."dueDate" >= ${today})`;

// Reads the index of a party's unpaid invoices, and no document.
export async function overdueOf(ctx, clientId) {
  const { overdue } = await ctx.db
    .selectFrom('documents')
    .select(total(sql`"baseBalance" - ${notYetDue(ctx.today)}`).as('overdue'))
    .where(sql`unpaid`)
    .where('partyId', '=', clientId)
    .where('type', '=', 'salesInvoice')
    .where('dueDate', '<', ctx.today)
    .executeTakeFirst();
  return overdue;
}
