export { categoryNamer, createCategory, deleteCategory, listCategories, updateCategory } from './categories.js';
export { changeFiling, showFiling } from './filing.js';
export { EXPENSE_TABLE, FIRST_LINE, listExpenses } from './list.js';
export { carryOverPassing, keepingExpenses, listToPassOn, passingOnExpenses } from './passOn.js';
export { createExpense, voidExpense } from './record.js';
export { sundrySupplier } from './sundrySupplier.js';
