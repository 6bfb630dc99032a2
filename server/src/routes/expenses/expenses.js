import { expenseCategorySchema, expenseSchema, filingSchema } from '#domain/schemas/expenses.js';
import { byId, changesTo, date, id, listOf } from '#domain/schemas/fields.js';
import * as expenses from '#server/controllers/expenses/index.js';
import { staff } from '#server/pipeline/access.js';
import { create, get, patch, post, remove } from '#server/pipeline/declare.js';
import { fields, pageOf, pick } from '#server/pipeline/shapes.js';
import { DOCUMENT } from '../invoicing/shapes.js';

const EXPENSE = {
  ...pick(DOCUMENT, 'id issueDate number partyName'),
  ...fields('string', 'description categoryName categoryId'),
  ...pick(DOCUMENT, 'subtotal taxTotal total attachmentUrl'),
};
const CATEGORY = { ...fields('string', 'id name'), version: 'integer', isBuiltIn: 'boolean' };
const FILING = {
  ...fields('string', 'categoryId categoryName clientId clientName invoiceId invoiceNumber'),
  isPassedOn: 'boolean',
};

const may = (action) => staff('purchases', action);

export default [
  get('/expenses', may('view'), expenses.listExpenses, {
    input: listOf({ categoryId: id(), from: date(), to: date() }),
    output: pageOf(EXPENSE),
    table: expenses.EXPENSE_TABLE,
  }),
  create('/expenses', may('create'), expenses.createExpense, {
    input: expenseSchema,
    output: { ...DOCUMENT, paymentId: 'string' },
  }),
  post('/expenses/:id/void', may('delete'), expenses.voidExpense, { input: byId, output: DOCUMENT }),
  get('/documents/:id/filing', may('view'), expenses.showFiling, { input: byId, output: FILING }),
  patch('/documents/:id/filing', may('edit'), expenses.changeFiling, {
    input: byId.concat(filingSchema),
    output: FILING,
  }),
  // Whoever writes the invoice sees what will be on it, and nothing else of the purchase.
  get('/clients/:id/expenses', staff('invoices', 'view'), expenses.listToPassOn, {
    input: byId,
    output: pageOf({ ...fields('string', 'id description'), date: 'date', amount: 'integer' }),
  }),

  get('/expense-categories', may('view'), expenses.listCategories, { input: listOf(), output: pageOf(CATEGORY) }),
  create('/expense-categories', may('create'), expenses.createCategory, {
    input: expenseCategorySchema,
    output: CATEGORY,
  }),
  patch('/expense-categories/:id', may('edit'), expenses.updateCategory, {
    input: changesTo(expenseCategorySchema),
    output: CATEGORY,
  }),
  remove('/expense-categories/:id', may('delete'), expenses.deleteCategory, { input: byId }),
];
