import { sql } from 'kysely';
import { total } from '#server/db/queries.js';
import { COUNT, lateBalance, searchDocuments } from '../invoicing/index.js';

const LIKELIEST = 50;

// The index of balances begins with `archived`.
const clientsThatAre = (ctx, archived) => ctx.db.selectFrom('clients').select('id').where('archived', 'in', archived);

const mostOverdueAmong = (ctx, clients, count) =>
  searchDocuments(ctx, { type: 'salesInvoice', overdue: true })
    .$if(Boolean(clients), (it) => it.where('partyId', 'in', clients))
    .select(['partyId as id', COUNT, total(lateBalance(ctx)).as('amount'), sql`min("dueDate")`.as('since')])
    .groupBy('partyId')
    .orderBy('amount', 'desc')
    .orderBy('partyId')
    .limit(count)
    .execute();

// The clients with the most overdue. Nobody is late with more than their balance, so the largest debtors set a bar,
// and the invoices of those whose balance is below it are never read.
export async function clientsMostOverdue(ctx, count) {
  const largest = clientsThatAre(ctx, [false]).orderBy('balance', 'desc').limit(LIKELIEST);
  const bar = (await mostOverdueAmong(ctx, largest, count))[count - 1]?.amount;
  return mostOverdueAmong(ctx, bar && clientsThatAre(ctx, [false, true]).where('balance', '>=', bar), count);
}
