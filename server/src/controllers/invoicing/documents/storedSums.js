import { sql } from 'kysely';
import { isInvoice, sideOf } from '#domain/documents.js';
import { total } from '#server/db/queries.js';
import { dailyTotalsBetween } from '../../books/index.js';
import { notYetDue } from '../../crm/index.js';
import { BOOK_BALANCE, BOOK_TOTAL, COUNT, IS_UNPAID } from './sums.js';

// The sums of `sumsByType` for all documents of a type, from the totals that the books keep. Each is an expression, so
// that one statement reads it at one moment.

const OWED_FIGURE = { sales: 'unpaid', purchases: 'payable' };

const sumOver = (query, value) => query.select(total(value).as('sum'));
const allOf = (ctx, type) => ctx.db.selectFrom('documents').where('type', '=', type);
const unpaidOf = (ctx, type) => allOf(ctx, type).where(IS_UNPAID);
const notDue = (ctx, type) => unpaidOf(ctx, type).where('dueDate', '>=', ctx.today);
const owedOn = (ctx, type) => sumOver(dailyTotalsBetween(ctx), OWED_FIGURE[sideOf({ type })]);

// What is owed, less what is not due yet. So the years of late invoices are never read.
function overdueOn(ctx, type) {
  const withLaterParts = ctx.db.selectFrom('instalments').select('documentId').where('dueDate', '>=', ctx.today);
  const partlyLate = unpaidOf(ctx, type).where('dueDate', '<', ctx.today).where('id', 'in', withLaterParts);
  const [wholes, parts] = [sumOver(notDue(ctx, type), BOOK_BALANCE), sumOver(partlyLate, notYetDue(ctx.today))];
  return sql`${owedOn(ctx, type)} - ${wholes} - ${parts}`;
}

// How many sales invoices are overdue, and by what amount.
export function overdueSales(ctx) {
  const count = sql`${total('unpaidCount')} - ${notDue(ctx, 'salesInvoice').select(COUNT)}`;
  return dailyTotalsBetween(ctx)
    .select([count.as('count'), overdueOn(ctx, 'salesInvoice').as('amount')])
    .executeTakeFirst();
}

function sumsOfAll(ctx, type) {
  const issued = sumOver(ctx.db.selectFrom('issuedTotals').where('type', '=', type), 'total');
  const drafted = sumOver(allOf(ctx, type).where('status', '=', 'draft'), BOOK_TOTAL);
  const owed = isInvoice({ type }) ? [owedOn(ctx, type).as('balance'), overdueOn(ctx, type).as('overdue')] : [];
  return allOf(ctx, type)
    .select([COUNT, sql`${issued} + ${drafted}`.as('total'), ...owed])
    .executeTakeFirst();
}

export async function storedSumsByType(ctx, types) {
  const rows = [];
  for (const type of types.toSorted()) rows.push({ type, balance: 0, overdue: 0, ...(await sumsOfAll(ctx, type)) });
  return rows.filter(({ count }) => count > 0);
}
