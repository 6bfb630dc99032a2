import { sql } from 'kysely';
import { AREA_OF_SIDE } from '#domain/documents.js';
import { SIDES } from '#domain/schemas/payments.js';
import { between, matching, mergedPage, page, total } from '#server/db/queries.js';
import { alphabetical, descending, orBlank, tablePage } from '#server/db/sorting.js';
import { COUNT, findDocument } from '../../invoicing/index.js';
import { namedPayments, PARTY_NAME, withRefunds } from './read.js';
import { searchesFor } from './search.js';

const pageWithRefunds = async (ctx, found) => ({ ...found, items: await withRefunds(ctx, found.items) });

export async function listDocumentPayments(ctx, { id, ...input }) {
  await findDocument(ctx, id);
  return pageWithRefunds(ctx, await page(namedPayments(ctx).where('documentId', '=', id), input, ['payments.id']));
}

const USUAL = { side: 'sales', method: 'bank', status: 'succeeded' };

// The other values have a small index each, which is used only when its condition is spelled out.
function narrowed(query, [name, value]) {
  if (!value) return query;
  const column = sql.ref(`payments.${name}`);
  const isUnusual = name in USUAL && value !== USUAL[name];
  return query.where(column, '=', value).$if(isUnusual, (it) => it.where(column, '<>', sql.lit(USUAL[name])));
}

// A reversed payment is stored as failed, but nothing about it failed.
function inState(query, state) {
  if (state !== 'failed' && state !== 'reversed') return narrowed(query, ['status', state]);
  return narrowed(query, ['status', 'failed']).where('reversedAt', state === 'failed' ? 'is' : 'is not', null);
}

function withFilters(ctx, payments, { side, partyId, method, status, bankAccountId, from, to }) {
  if (side) ctx.demand(AREA_OF_SIDE[side]);
  const viewable = SIDES.filter((it) => ctx.can(AREA_OF_SIDE[it]));
  const equal = { partyId, method, bankAccountId, side: side ?? (viewable.length === 1 ? viewable[0] : null) };
  return between(Object.entries(equal).reduce(narrowed, inState(payments, status)), 'date', from, to);
}

// The payments that match: one query, or for a search one for each place in which its words may be.
function queriesFor(ctx, filters) {
  const paymentsFrom = (first) => withFilters(ctx, namedPayments(ctx, first), filters);
  return filters.q ? searchesFor(ctx, filters.q, paymentsFrom) : [paymentsFrom('payments')];
}

function matchesAmong(ctx, payments, filters) {
  if (!filters.q) return withFilters(ctx, payments, filters);
  const queries = queriesFor(ctx, filters);
  const idsOf = (query) => query.clearSelect().select('payments.id');
  return payments.where((eb) => eb.or(queries.map((query) => eb('payments.id', 'in', idsOf(query)))));
}

const BOOK_AMOUNT = sql.ref('payments.baseAmount');

export const PAYMENT_TABLE = {
  ids: ['payments.id'],
  indexed: { date: descending('payments.date', 'payments.id') },
  sorted: {
    partyName: alphabetical(PARTY_NAME),
    number: [sql`length(coalesce(documents.number, ''))`, orBlank('documents.number')],
    reference: alphabetical('payments.reference'),
    // Money that went out is listed as negative, and sorted so.
    amount: sql`case when payments.side = 'purchases' then -${BOOK_AMOUNT} else ${BOOK_AMOUNT} end`,
  },
};

// Only money that moved is added up, unless the list is of those in another state.
export async function sumPayments(ctx, filters) {
  const counted = sql`case when payments.status = 'succeeded' then ${BOOK_AMOUNT} end`;
  const sums = ['payments.side', COUNT, total(filters.status ? BOOK_AMOUNT : counted).as('amount')];
  const payments = matchesAmong(ctx, ctx.db.selectFrom('payments'), filters);
  return { sides: await payments.select(sums).groupBy('payments.side').execute() };
}

export async function listPayments(ctx, input) {
  if (PAYMENT_TABLE.sorted[input.sort])
    return pageWithRefunds(
      ctx,
      await tablePage(ctx, matchesAmong(ctx, namedPayments(ctx), input), input, PAYMENT_TABLE),
    );
  const pages = [];
  for (const query of queriesFor(ctx, input)) pages.push(await tablePage(ctx, query, input, PAYMENT_TABLE));
  return pageWithRefunds(ctx, mergedPage(pages, input));
}

const OF_RECEIPT = (value) =>
  sql`(select ${value} from payments as parts where parts."receiptId" = payments."receiptId" and parts.status = payments.status)`;

// For search: each sum of money once, by its reference. Only payments that have one are read.
export function listByReference(ctx, { q, ...paging }) {
  const sides = SIDES.filter((side) => ctx.can(AREA_OF_SIDE[side]));
  const referenced = matching(ctx.db.selectFrom('payments').where(sql`reference <> ''`), q, 'ownWords')
    .select([
      'id',
      'date',
      'reference',
      'currency',
      sql`coalesce(${OF_RECEIPT(sql`sum(parts.amount)`)}, amount)`.as('amount'),
    ])
    .select(sql`(select name from clients where clients.id = payments."partyId")`.as('partyName'))
    .where(sql`side || ''`, 'in', sides)
    .where(sql`id = coalesce(${OF_RECEIPT(sql`min(parts.id)`)}, id)`);
  return page(referenced, paging, ['date', 'id'], 'desc');
}
