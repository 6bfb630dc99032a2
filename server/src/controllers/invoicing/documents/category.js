import { sideOf } from '#domain/documents.js';
import { BUILT_IN_CATEGORIES } from '#domain/expenses.js';
import { invalid } from '#server/errors.js';
import { findActive } from '../../workspace/index.js';

// For a category that is being newly chosen.
export async function checkCategory(ctx, document, categoryId) {
  if (!categoryId) return;
  if (sideOf(document) !== 'purchases') throw invalid({ categoryId: 'expenses:onlyPurchases' });
  if (!BUILT_IN_CATEGORIES.includes(categoryId)) await findActive(ctx, 'expenseCategories', categoryId, 'categoryId');
}
