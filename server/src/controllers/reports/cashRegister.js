import { sql } from 'kysely';
import { groupBy } from '#domain/groupBy.js';
import { between, page } from '#server/db/queries.js';
import { lookUp } from './cash.js';
import { registerCells } from './registers.js';

// One page of what each payment counts of each tax. Its columns add up to the tax report on a cash basis.
export async function cashRegisterOf(ctx, { from, to, ...paging }) {
  const counted = between(ctx.db.selectFrom('ledgerEntries as entries'), 'date', from, to)
    .select(['id', 'kind', 'date', lookUp('clients', 'name', 'partyId').as('partyName')])
    .where(sql`exists (select 1 from "cashShares" where "entryId" = entries.id)`);
  const { items, nextCursor } = await page(counted, paging, ['date', 'id']);
  if (items.length === 0) return { items, nextCursor };
  const shares = await ctx.db
    .selectFrom('cashShares as entries')
    .selectAll()
    .select(['number', 'type'].map((column) => lookUp('documents', column, 'documentId').as(column)))
    .where(
      'entryId',
      'in',
      items.map(({ id }) => id),
    )
    .orderBy('taxRate')
    .execute();
  const byEntry = groupBy(shares, ({ entryId }) => entryId);
  const rowsOf = (entry) => byEntry.get(entry.id).map((share) => ({ ...entry, ...share, ...registerCells(share) }));
  return { items: items.flatMap(rowsOf), nextCursor };
}
