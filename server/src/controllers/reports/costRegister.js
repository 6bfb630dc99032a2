import { sql } from 'kysely';
import { between, page } from '#server/db/queries.js';
import { CATEGORY, IS_COST, signed } from '../books/index.js';
import { categoryNamer, FIRST_LINE } from '../expenses/index.js';

// One page of the purchases with their categories. `amount` adds up to the period's expenses.
export async function costRegisterOf(ctx, { from, to, ...paging }) {
  const costs = between(ctx.db.selectFrom('documents').where(IS_COST), 'issueDate', from, to)
    .select(['id', 'issueDate', 'number', 'partyName', FIRST_LINE.as('description'), CATEGORY.as('categoryId')])
    .select([signed(sql`("baseSubtotal" + "baseTaxExpense")`).as('amount'), signed(sql`"baseTotal"`).as('total')]);
  const found = await page(costs, paging, ['issueDate', 'id']);
  const nameOf = await categoryNamer(ctx);
  return { ...found, items: found.items.map((row) => ({ ...row, categoryName: nameOf(row.categoryId) })) };
}
