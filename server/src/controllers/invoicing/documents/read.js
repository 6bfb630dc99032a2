import { sql } from 'kysely';
import { areaOf, isReturn, TYPE_NAMES } from '#domain/documents.js';
import { between, filtered, matching, total } from '#server/db/queries.js';
import { alphabetical, ascending, descending, orBlank, tablePage } from '#server/db/sorting.js';
import { signed } from '../../books/index.js';
import { behindFigure, shareOf } from './figureFilters.js';
import { findDocument, presentDocument, viewableTypes, withDerived } from './find.js';
import { withDueParts } from './instalments.js';
import { partiesOf } from './parties.js';
import { storedSumsByType } from './storedSums.js';
import { BOOK_BALANCE, BOOK_TOTAL, IS_UNPAID, sumsByType } from './sums.js';

export const SUMMARY_COLUMNS =
  `id version type number status partyId partyName issueDate dueDate subtotal taxTotal total
  paidAmount creditedAmount writtenOff balance sourceDocId warehouseId viewedAt deliveredAt hasInstalments
  currency baseTotal baseBalance proposalId supersededById isDeposit revision`.split(/\s+/);

// Kysely would otherwise parse each name on every call, which is a tenth of a short list's time.
const SUMMARY = sql.raw(SUMMARY_COLUMNS.map((name) => `"${name}"`).join(', '));

// The status `paid` holds written-off invoices too, so lists tell them apart with this filter.
export const byWriteOff = (query, writtenOff) =>
  query.$if(writtenOff !== undefined, (it) => it.where('writtenOff', writtenOff ? '>' : '=', sql.lit(0)));

const billedBy = (ctx, recurringId) =>
  ctx.db.selectFrom('recurringRuns').select('documentId').where('recurringId', '=', recurringId);

// The documents that this user may view and that match a list's filters.
export function searchDocuments(
  ctx,
  {
    q,
    type,
    status,
    partyId,
    sourceDocId,
    recurringId,
    unpaid,
    overdue,
    writtenOff,
    from,
    to,
    dueFrom,
    dueTo,
    ...figure
  },
) {
  if (type) ctx.demand(areaOf({ type }), 'view');
  const types = viewableTypes(ctx);
  const query = filtered(ctx.db.selectFrom('documents'), { type, status, partyId, sourceDocId })
    .$if(!type && types.length < TYPE_NAMES.length, (it) => it.where('type', 'in', types))
    .$if(Boolean(recurringId), (it) => it.where('id', 'in', billedBy(ctx, recurringId)))
    .$if(Boolean(unpaid || overdue), (it) => it.where(IS_UNPAID))
    .$if(Boolean(overdue), (it) => it.where('dueDate', '<', ctx.today));
  const narrowed = behindFigure(ctx, byWriteOff(query, writtenOff), { ...figure, from, to });
  return matching(between(narrowed, 'dueDate', dueFrom, dueTo), q);
}

const hasNoReturns = ({ type }) => Boolean(type) && !isReturn({ type });

export const DOCUMENT_TABLE = {
  indexed: { issueDate: descending('issueDate', 'id') },
  sorted: {
    // A longer number is a later one.
    number: [sql`length(coalesce(number, ''))`, orBlank('number')],
    partyName: alphabetical('partyName'),
    dueDate: 'dueDate',
    total: (ctx, input) => (hasNoReturns(input) ? BOOK_TOTAL : signed(BOOK_TOTAL)),
    balance: sql`case when unpaid then ${BOOK_BALANCE} else 0 end`,
  },
};

const BY_DUE_DATE = { dueDate: ascending('dueDate', 'id') };

// Unless a `sort` is asked for: newest first, except that what is owed is listed by how long it has been due.
export async function pageOfDocuments(ctx, query, input, table = DOCUMENT_TABLE) {
  const isOwed = input.unpaid || input.overdue;
  const orders = isOwed ? { ...table, indexed: { ...BY_DUE_DATE, ...table.indexed } } : table;
  const found = await tablePage(ctx, query, input, orders);
  found.items.forEach((document) => withDerived(ctx, document));
  await withDueParts(ctx, found.items);
  return found;
}

const NOT_NARROWING = ['type', 'sort', 'direction', 'limit', 'cursor'];
const isNarrowed = (input) =>
  Object.entries(input).some(([name, value]) => !NOT_NARROWING.includes(name) && value != null && value !== '');

// The index by amount holds the keys of these orders. SQLite uses it only where its condition is spelled out, which
// keeps it from queries that would read their rows in so scattered an order.
const KEPT_BY_AMOUNT = ['total', 'number', 'partyName', 'dueDate'];
const IS_NO_RETURN = sql`type not in ('salesReturn', 'purchaseReturn')`;

export function listDocuments(ctx, input) {
  const isServed = KEPT_BY_AMOUNT.includes(input.sort) && hasNoReturns(input) && !isNarrowed(input);
  const query = searchDocuments(ctx, input).$if(isServed, (it) => it.where(IS_NO_RETURN));
  return pageOfDocuments(ctx, query.select(SUMMARY), input);
}

export async function sumDocuments(ctx, input) {
  const [documents, types] = [searchDocuments(ctx, input), input.type ? [input.type] : viewableTypes(ctx)];
  return { types: await (isNarrowed(input) ? sumsByType(ctx, documents) : storedSumsByType(ctx, types)) };
}

const partOfFigure = (ctx, input) => (input.unpaid ? BOOK_BALANCE : shareOf(ctx, input).expression);

export const FIGURE_TABLE = {
  ...DOCUMENT_TABLE,
  sorted: { ...DOCUMENT_TABLE.sorted, amount: partOfFigure },
  sums: { amount: (ctx, input) => total(partOfFigure(ctx, input)) },
};

export const listFigureDocuments = (ctx, input) =>
  pageOfDocuments(
    ctx,
    searchDocuments(ctx, input).select([...SUMMARY_COLUMNS, shareOf(ctx, input)]),
    input,
    FIGURE_TABLE,
  );

export async function showDocument(ctx, { id }) {
  const document = await findDocument(ctx, id);
  const parties = await partiesOf(ctx, document);
  return presentDocument(ctx, { ...document, parties, partyName: parties.party.name });
}
