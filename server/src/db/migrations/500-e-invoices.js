import { flag, json, optionalText, parent } from '../tables.js';

export async function up({ table, addColumn }) {
  await addColumn('workspaces', 'eInvoicing', flag());
  await addColumn('clients', 'eInvoiceFormat', optionalText());

  // What the XML states, as it stood at issue.
  await table(
    'issuedEInvoices',
    { documentId: parent('documents'), record: json() },
    { key: ['documentId', 'workspaceId'] },
  );
}
