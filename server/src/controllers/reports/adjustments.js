import { sql } from 'kysely';
import { between, page } from '#server/db/queries.js';
import { lookUp, STILL_STANDS } from './cash.js';

const IS_IMPORTED = lookUp('documents', 'imported', 'returnId');

// What lowered a debt with neither money nor a row in the registers: write-offs, and returns on imported invoices.
export function adjustmentsOf(ctx, { from, to, ...paging }) {
  const query = between(ctx.db.selectFrom('ledgerEntries as entries'), 'date', from, to)
    .select(['id', 'date', 'side', 'kind', sql`"baseSettled" + "baseCredit"`.as('amount')])
    .select([
      lookUp('clients', 'name', 'partyId').as('partyName'),
      lookUp('documents', 'number', 'documentId').as('number'),
      sql`coalesce(${lookUp('documents', 'number', 'returnId')}, note)`.as('note'),
    ])
    .where(sql`(kind = 'writeOff' or (kind = 'return' and ${IS_IMPORTED}))`)
    .where(STILL_STANDS);
  return page(query, paging, ['date', 'id']);
}
