import { sql } from 'kysely';
import { INVOICE_TYPE_OF_SIDE, ISSUED_STATUSES } from '#domain/documents.js';
import { formatSums } from '#domain/money.js';
import { between, encodeCursor, filtered } from '#server/db/queries.js';
import { currenciesOf, owedByCurrency } from '../books/index.js';
import { STILL_STANDS } from './cash.js';
import { offsetOf, sliced } from './paging.js';

const END_OF_TIME = '9999-12-31';
const ORDER = sql`date, turn, id`;
// A supplier knows a bill only by their own number.
const NUMBER = sql`number || coalesce(' / ' || nullif("supplierNumber", ''), '')`;

const invoicesOf = (ctx, { partyId, side, currency, from, to }) =>
  between(filtered(ctx.db.selectFrom('documents'), { currency }), 'issueDate', from, to)
    .select(['id', 'issueDate as date', sql`0`.as('turn'), 'type as kind', 'id as documentId', 'total as amount'])
    .where('partyId', '=', partyId)
    // Not plain comparisons, which would tempt SQLite to read every invoice by the index of types or of statuses.
    .where(sql`type || ''`, '=', INVOICE_TYPE_OF_SIDE[side])
    .where(sql`status || ''`, 'in', ISSUED_STATUSES);

// Credit put toward an invoice changes nothing that is owed, and is left out.
const settlementsOf = (ctx, { partyId, side, currency, from, to }) =>
  between(filtered(ctx.db.selectFrom('ledgerEntries as entries'), { currency }), 'date', from, to)
    .select(['id', 'date', sql`1`.as('turn'), 'kind', sql`coalesce("returnId", "documentId")`.as('documentId')])
    .select(sql`0 - paid - credited - credit`.as('amount'))
    .where('partyId', '=', partyId)
    .where('side', '=', side)
    .where(sql`paid + credited + credit <> 0`)
    .where(STILL_STANDS);

// Worked back from what the party owes today, so that the years before the period are never read.
async function balancesOf(ctx, party, { from, to, ...account }) {
  const end = to ?? END_OF_TIME;
  const since = { ...account, from: from ?? end };
  const owed = (await owedByCurrency(ctx, party, account.side)).find((it) => it.currency === account.currency);
  const now = sql.lit(owed ? owed.balance - owed.credit : 0);
  const { opening, closing } = await ctx.db
    .selectFromQuery(invoicesOf(ctx, since).unionAll(settlementsOf(ctx, since)), 'moves')
    .select([
      sql`${now} - coalesce(sum(amount), 0)`.as('opening'),
      sql`${now} - coalesce(sum(amount) filter (where date > ${end}), 0)`.as('closing'),
    ])
    .executeTakeFirst();
  return { opening: from ? opening : 0, closing };
}

// Each table is read in the order of its index, and only as far as the page's end.
function rowsOf(ctx, account, opening, paging) {
  const upToPage = { limit: paging.limit && offsetOf(paging) + paging.limit };
  const [invoices, settlements] = [invoicesOf, settlementsOf].map((movesOf) =>
    ctx.db.selectFromQuery(sliced(movesOf(ctx, account).orderBy('date').orderBy('id'), upToPage), 'first').selectAll(),
  );
  const running = ctx.db
    .selectFromQuery(invoices.unionAll(settlements), 'moves')
    .selectAll()
    .select(sql`${sql.lit(opening)} + sum(amount) over (order by ${ORDER})`.as('balance'));
  return ctx.db
    .selectFromQuery(sliced(running.orderBy(ORDER), paging), 'shown')
    .select(['date', 'kind', 'documentId', 'amount', 'balance'])
    .select(sql`(select ${NUMBER} from documents where documents.id = shown."documentId")`.as('number'))
    .orderBy(ORDER)
    .execute();
}

// One currency's { party, currency, opening, closing, rows: [{ date, kind, documentId, number, amount, balance }],
// nextCursor }, with all the party's `currencies`. With no end date it closes at their balance less their credit.
export async function statementOf(ctx, { partyId, side = 'sales', currency: wanted, from, to, limit, cursor }) {
  const party = await ctx.db.find('clients', partyId, 'partyId');
  const currencies = await currenciesOf(ctx, party, side);
  const currency = wanted ?? currencies[0];
  const account = { partyId, side, currency, from, to };
  const balances = await balancesOf(ctx, party, account);
  const rows = await rowsOf(ctx, account, balances.opening, { limit: limit && limit + 1, cursor });
  const nextCursor = rows.length > limit ? encodeCursor([offsetOf({ cursor }) + limit]) : null;
  return { party, currency, currencies, ...balances, rows: rows.slice(0, limit), nextCursor };
}

// The first currency's statement with `sections`, one for each currency, unless a single one is asked for.
export async function wholeStatementOf(ctx, input) {
  const first = await statementOf(ctx, input);
  const sections = [first];
  for (const currency of input.currency ? [] : first.currencies.slice(1)) {
    sections.push(await statementOf(ctx, { ...input, currency }));
  }
  return { ...first, sections, nextCursor: sections.find(({ nextCursor }) => nextCursor)?.nextCursor ?? null };
}

export const closingText = ({ sections }, language, own) =>
  formatSums(
    sections.map(({ currency, closing }) => ({ currency, amount: closing })),
    language,
    own,
  );
