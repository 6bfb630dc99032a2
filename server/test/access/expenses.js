const expense = (it) => ({ total: 100, date: '2027-01-05', description: 'Fuel', bankAccountId: it.till.id });
const drawings = (it) => ({ kind: 'drawings', amount: 100, date: '2027-01-05', bankAccountId: it.till.id });
const filed = (it) => ({ categoryId: it.expenseCategory.id, clientId: it.client.id });

export async function seed(owner) {
  const till = await owner.post('/bank-accounts', { name: 'Petty cash' });
  return {
    till,
    expense: await owner.post('/expenses', expense({ till })),
    expenseCategory: await owner.post('/expense-categories', { name: 'Seeds' }),
    otherMoney: await owner.post('/other-money', drawings({ till })),
  };
}

export const routes = {
  'GET /expenses': ['purchases:view', () => ({ q: 'fuel', from: '2027-01-01' })],
  'POST /expenses': ['purchases:create', (it) => ({ ...expense(it), ...filed(it), partyId: it.client.id })],
  'POST /expenses/:id/void': ['purchases:delete', (it) => ({ id: it.expense.id })],
  'GET /documents/:id/filing': ['purchases:view', (it) => ({ id: it.expense.id })],
  'PATCH /documents/:id/filing': ['purchases:edit', (it) => ({ id: it.expense.id, ...filed(it) })],
  'GET /clients/:id/expenses': ['invoices:view', (it) => ({ id: it.client.id })],
  'GET /expense-categories': ['purchases:view', () => ({ q: 'fuel' })],
  'POST /expense-categories': ['purchases:create', () => ({ name: 'Soil' })],
  'PATCH /expense-categories/:id': ['purchases:edit', (it) => ({ id: it.expenseCategory.id, name: 'Bulbs' })],
  'DELETE /expense-categories/:id': ['purchases:delete', (it) => ({ id: it.expenseCategory.id })],
  'GET /other-money': ['banking:view', (it) => ({ bankAccountId: it.till.id })],
  'POST /other-money': ['banking:create', drawings],
  'DELETE /other-money/:id': ['banking:delete', (it) => ({ id: it.otherMoney.id })],
};
