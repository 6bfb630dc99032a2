import { fold } from '#domain/text.js';
import { exists, matching } from '#server/db/queries.js';
import { ascending, tablePage } from '#server/db/sorting.js';
import { conflict } from '#server/errors.js';

const categories = (ctx) => ctx.db.selectFrom('ticketCategories');

export const CATEGORY_TABLE = { indexed: { name: ascending('sortName') } };

export const listCategories = (ctx, input) =>
  tablePage(ctx, matching(categories(ctx).selectAll(), input.q, 'sortName'), input, CATEGORY_TABLE);

export const showCategory = (ctx, { id }) => ctx.db.find('ticketCategories', id);

async function freeSortName(ctx, { id = '', name }) {
  const namesakes = categories(ctx).where('sortName', '=', fold(name)).where('id', '<>', id);
  if (await exists(namesakes)) throw conflict('helpdesk:categoryTaken', {}, 'name');
  return fold(name);
}

export async function createCategory(ctx, input) {
  const category = await ctx.db.create('ticketCategories', { ...input, sortName: await freeSortName(ctx, input) });
  ctx.audit('create', 'ticketCategory', category);
  return category;
}

export async function updateCategory(ctx, changes) {
  const before = await showCategory(ctx, changes);
  const sortName = await freeSortName(ctx, { ...before, ...changes });
  const category = await ctx.db.update('ticketCategories', before, { ...changes, sortName });
  ctx.audit('edit', 'ticketCategory', category, { before });
  return category;
}

// Its tickets stay, with no category.
export async function deleteCategory(ctx, { id }) {
  const category = await showCategory(ctx, { id });
  await ctx.db.updateTable('tickets').set({ categoryId: null }).where('categoryId', '=', id).execute();
  await ctx.db.remove('ticketCategories', id);
  ctx.audit('delete', 'ticketCategory', category);
}
