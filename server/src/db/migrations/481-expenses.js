import { flag, integer, optionalText, parent, reference, requiredText, text } from '../tables.js';

export async function up({ table, index, addColumn }) {
  await table('expenseCategories', {
    version: integer(1),
    name: requiredText(),
    sortName: requiredText(),
    archived: flag(),
  });

  // The key of a built-in category, or the id of one of the firm's own.
  await addColumn('documents', 'categoryId', optionalText());
  await addColumn('documents', 'isExpense', flag());
  await index('documents', ['workspaceId', 'issueDate', 'id'], { name: 'expenses', where: '"isExpense"' });

  // The supplier of expenses that name none.
  await addColumn('clients', 'isSundry', flag());
  await index('clients', ['workspaceId'], { name: 'sundry', unique: true, where: '"isSundry"' });

  // An expense that is to be billed to a client, and the line that last did so. That line may be gone.
  await table('passedOnExpenses', {
    documentId: parent('documents'),
    clientId: reference('clients'),
    lineId: optionalText(),
  });
  await index('passedOnExpenses', ['documentId', 'workspaceId'], { unique: true });
  await index('passedOnExpenses', ['clientId', 'workspaceId']);

  // Money that is neither earned nor spent. Its kind says which way it went.
  await table(
    'otherMoney',
    {
      kind: requiredText(),
      bankAccountId: reference('bankAccounts'),
      amount: integer(),
      date: requiredText(),
      note: text(),
    },
    { checks: { positive: 'amount > 0' } },
  );
  await index('otherMoney', ['workspaceId', 'date', 'id']);
  await index('otherMoney', ['bankAccountId', 'workspaceId', 'date', 'id']);
}
