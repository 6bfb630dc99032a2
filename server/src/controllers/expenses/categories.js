import { BUILT_IN_CATEGORIES } from '#domain/expenses.js';
import { fold } from '#domain/text.js';
import { exists } from '#server/db/queries.js';
import { conflict } from '#server/errors.js';
import { demandFreeName } from '../workspace/index.js';

const builtIn = (ctx) =>
  BUILT_IN_CATEGORIES.map((id) => ({ id, name: ctx.t(`terms:expenseCategory.${id}`), isBuiltIn: true }));

const allCategories = async (ctx) => [
  ...(await ctx.db.selectFrom('expenseCategories').selectAll().orderBy('sortName').execute()),
  ...builtIn(ctx),
];

// Answers a function from a category's id, or none, to its name.
export async function categoryNamer(ctx) {
  const names = new Map((await allCategories(ctx)).map(({ id, name }) => [id, name]));
  return (id) => names.get(id) ?? ctx.t('terms:expenseCategory.none');
}

export async function listCategories(ctx, { q = '' }) {
  const items = (await allCategories(ctx)).filter(({ name, archived }) => !archived && fold(name).includes(fold(q)));
  return { items, nextCursor: null };
}

async function demandOwnName(ctx, changes, before) {
  await demandFreeName(ctx, 'expenseCategories', changes, before);
  if (changes.name && builtIn(ctx).some(({ name }) => fold(name) === fold(changes.name)))
    throw conflict('errors:nameInUse', { name: changes.name }, 'name');
}

export async function createCategory(ctx, input) {
  await demandOwnName(ctx, input);
  const category = await ctx.db.create('expenseCategories', { ...input, sortName: fold(input.name) });
  ctx.audit('create', 'expenseCategory', category);
  return category;
}

export async function updateCategory(ctx, changes) {
  const before = await ctx.db.find('expenseCategories', changes.id);
  await demandOwnName(ctx, changes, before);
  const sortName = fold(changes.name ?? before.name);
  const category = await ctx.db.update('expenseCategories', before, { ...changes, sortName });
  ctx.audit('edit', 'expenseCategory', category, { before });
  return category;
}

// One that is in use is archived, so that reports keep its name.
export async function deleteCategory(ctx, { id }) {
  const category = await ctx.db.find('expenseCategories', id);
  const isUsed = await exists(ctx.db.selectFrom('documents').where('categoryId', '=', id));
  await (isUsed
    ? ctx.db.update('expenseCategories', category, { archived: true })
    : ctx.db.remove('expenseCategories', id));
  ctx.audit(isUsed ? 'archive' : 'delete', 'expenseCategory', category);
}
