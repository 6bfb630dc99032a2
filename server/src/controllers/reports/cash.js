import { sql } from 'kysely';
import { between, filtered, total } from '#server/db/queries.js';
import { ascending, tablePage } from '#server/db/sorting.js';

// An entry and its reversal share a date and cancel out, so a reader is shown neither.
export const STILL_STANDS = sql`entries."reversesId" is null
  and not exists (select 1 from "ledgerEntries" as undoing where undoing."reversesId" = entries.id)`;

export const lookUp = (table, column, key) =>
  sql`(select ${sql.ref(column)} from ${sql.table(table)} as found where found.id = entries.${sql.ref(key)})`;

// An entry's amount as its party knows it.
export const BILLED = ['currency as billedIn', sql`paid + credited + credit + unrecovered`.as('billedAmount')];

export const COLLECTION_TABLE = {
  indexed: { date: ascending('date', 'id') },
  sorted: { partyName: lookUp('clients', 'sortName', 'partyId'), amount: 'cash' },
  sums: { amount: total('cash') },
};

// Each payment and refund, oldest first. On the sales side they add up to what was collected.
export function cashMovements(ctx, { side, from, to, ...paging }) {
  const query = between(filtered(ctx.db.selectFrom('ledgerEntries as entries'), { side }), 'date', from, to)
    .select(['id', 'date', 'side', 'kind', 'documentId', 'partyId', 'cash as amount'])
    .select(BILLED)
    .select([
      lookUp('clients', 'name', 'partyId').as('partyName'),
      lookUp('documents', 'number', 'documentId').as('number'),
      sql`coalesce(${lookUp('refunds', 'method', 'refundId')}, ${lookUp('payments', 'method', 'paymentId')})`.as(
        'method',
      ),
      lookUp('payments', 'providerRef', 'paymentId').as('providerRef'),
      lookUp('payments', 'reference', 'paymentId').as('reference'),
      lookUp('bankAccounts', 'name', 'bankAccountId').as('bankAccountName'),
    ])
    .where('cash', '<>', 0)
    .where(STILL_STANDS);
  return tablePage(ctx, query, paging, COLLECTION_TABLE);
}

export const listCollections = (ctx, input) => cashMovements(ctx, { ...input, side: 'sales' });
