import { sql } from 'kysely';
import { total } from '#server/db/queries.js';
import { euSupplies, signed, VAT_ID } from '../books/index.js';
import { ranked } from './paging.js';

// A row for each client, VAT ID and category. It goes by issue date on either basis, as such declarations do.
export async function euSales(ctx, { from, to, ...paging }) {
  const grouped = euSupplies(ctx, { from, to })
    .select(['partyId', 'category', VAT_ID.as('vatId'), total(signed(sql`base`)).as('amount')])
    .groupBy(['partyId', 'category', VAT_ID]);
  const order = { table: 'clients', key: 'partyId', by: 'amount', ties: ['vatId', 'category'] };
  const { amount, ...found } = await ranked(ctx, grouped, order, paging);
  return { ...found, total: amount };
}
