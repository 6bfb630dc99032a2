import { sql } from 'kysely';
import { between, containing, filtered, total } from '#server/db/queries.js';
import { alphabetical, descending, tablePage } from '#server/db/sorting.js';
import { categoryNamer } from './categories.js';

export const FIRST_LINE = sql`(select description from "documentLines" as lines
  where lines."documentId" = documents.id and lines."workspaceId" = documents."workspaceId" and kind <> 'heading'
  order by position limit 1)`;

const COLUMNS = 'id number status issueDate partyName categoryId subtotal taxTotal total attachmentUrl'.split(' ');

export const EXPENSE_TABLE = {
  indexed: { issueDate: descending('issueDate', 'id') },
  sorted: { description: alphabetical('description'), total: 'total' },
  sums: { total: total('total') },
  searchReadsAll: true,
};

export async function listExpenses(ctx, { q, categoryId, from, to, ...paging }) {
  const expenses = between(filtered(ctx.db.selectFrom('documents'), { categoryId }), 'issueDate', from, to)
    .select([...COLUMNS, FIRST_LINE.as('description')])
    .where(sql`"isExpense"`)
    .where(sql`status || ''`, '<>', 'void');
  const described = ctx.db.selectFromQuery(expenses, 'expenses').selectAll();
  const matches = containing(described, q, ['description', 'number', 'partyName']);
  const found = await tablePage(ctx, matches, paging, EXPENSE_TABLE);
  const nameOf = await categoryNamer(ctx);
  return { ...found, items: found.items.map((it) => ({ ...it, categoryName: nameOf(it.categoryId) })) };
}
