import { sql } from 'kysely';
import { total } from '#server/db/queries.js';

// Reads the index of a party's unpaid invoices, and no document.
export async function overdueOf(ctx, clientId) {
  const { overdue } = await ctx.db
    .selectFrom('documents')
    .select(total('balance').as('overdue'))
    .where(sql`unpaid`)
    .where('partyId', '=', clientId)
    .where('type', '=', 'salesInvoice')
    .where('dueDate', '<', ctx.today)
    .executeTakeFirst();
  return overdue;
}
