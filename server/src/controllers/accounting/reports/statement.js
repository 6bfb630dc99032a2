import { sql } from 'kysely';
import { INVOICE_TYPE_OF_SIDE, ISSUED_STATUSES } from '#domain/documents.js';
import { between } from '#server/db/queries.js';
import { STILL_STANDS } from './cash.js';
import { cursorAfter, offsetOf, sliced } from './paging.js';

const invoicesOf = (ctx, partyId, side) =>
  ctx.db
    .selectFrom('documents')
    .select(['id', 'issueDate as date', sql`0`.as('turn'), 'type as kind', 'id as documentId', 'total as amount'])
    .where('partyId', '=', partyId)
    // Not a plain equality, which would tempt SQLite to read every invoice by the index of types.
    .where(sql`type || ''`, '=', INVOICE_TYPE_OF_SIDE[side])
    .where('status', 'in', ISSUED_STATUSES);

// Credit put toward an invoice changes nothing that is owed, and is left out.
const settlementsOf = (ctx, partyId, side) =>
  ctx.db
    .selectFrom('ledgerEntries as entries')
    .select(['id', 'date', sql`1`.as('turn'), 'kind', sql`coalesce("returnId", "documentId")`.as('documentId')])
    .select(sql`0 - paid - credited - credit`.as('amount'))
    .where('partyId', '=', partyId)
    .where('side', '=', side)
    .where(sql`paid + credited + credit <> 0`)
    .where(STILL_STANDS);

const ORDER = sql`date, turn, id`;

// { party, opening, closing, count, rows: [{ date, kind, documentId, number, amount, balance }], nextCursor }.
// With no end date it closes at the party's balance less their credit.
export async function statementOf(ctx, { partyId, side = 'sales', from, to, ...paging }) {
  const party = await ctx.db.find('clients', partyId, 'partyId');
  const moves = invoicesOf(ctx, partyId, side).unionAll(settlementsOf(ctx, partyId, side));
  const upToEnd = between(ctx.db.selectFromQuery(moves, 'moves'), 'date', null, to);
  const sums = await upToEnd
    .select([
      sql`coalesce(sum(amount) filter (where date < ${from ?? ''}), 0)`.as('opening'),
      sql`coalesce(sum(amount), 0)`.as('closing'),
      sql`count(*) filter (where date >= ${from ?? ''})`.as('count'),
    ])
    .executeTakeFirst();
  // The running balance is worked out only as far as this page.
  const upToPage = { limit: paging.limit && offsetOf(paging) + paging.limit };
  const running = ctx.db
    .selectFromQuery(sliced(between(upToEnd, 'date', from).selectAll().orderBy(ORDER), upToPage), 'listed')
    .selectAll()
    .select(sql`${sql.lit(sums.opening)} + sum(amount) over (order by ${ORDER})`.as('balance'));
  const rows = await ctx.db
    .selectFromQuery(sliced(running.orderBy(ORDER), paging), 'shown')
    .select(['date', 'kind', 'documentId', 'amount', 'balance'])
    .select(sql`(select number from documents where documents.id = shown."documentId")`.as('number'))
    .orderBy(ORDER)
    .execute();
  return { party, ...sums, rows, nextCursor: cursorAfter(rows, sums.count, paging) };
}
