import { json, parent, requiredText } from '../tables.js';

export async function up({ table, index }) {
  // What a supplier's file stated. `digest` is of its bytes, and `accounts` are those that it asks to be paid into.
  await table(
    'receivedEInvoices',
    {
      documentId: parent('documents'),
      digest: requiredText(),
      stated: json(),
      accounts: json([]),
      accountChange: json(),
    },
    { key: ['documentId', 'workspaceId'] },
  );
  await index('receivedEInvoices', ['workspaceId', 'digest']);
}
