// The categories that every firm has, each named under `expenseCategory` in the `terms` strings. Their keys are their ids.
export const BUILT_IN_CATEGORIES = [
  'materials',
  'subcontractors',
  'equipment',
  'fuel',
  'travel',
  'rent',
  'office',
  'marketing',
  'insurance',
  'advisers',
  'fees',
  'wages',
  'interest',
];

// Real costs that are no purchase, so they stay out of a tax return's purchases.
export const isOutsideTax = (categoryId) => categoryId === 'wages' || categoryId === 'interest';
