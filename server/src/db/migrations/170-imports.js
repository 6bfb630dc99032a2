import { integer, json, optionalText, parent, requiredText, user } from '../tables.js';

export async function up({ table, index }) {
  await table('imports', {
    kind: requiredText(),
    // The permission that it was made under, and that undoing it needs.
    area: requiredText(),
    fileName: requiredText(),
    count: integer(),
    byUserId: user(),
    undoneAt: optionalText(),
  });
  await index('imports', ['workspaceId', 'id']);

  // What an import made, for undoing it. These are no foreign keys, so that each record can still be deleted.
  await table(
    'importBatches',
    { importId: parent('imports'), recordType: requiredText(), position: integer(), ids: json([]) },
    { key: ['importId', 'workspaceId', 'recordType', 'position'] },
  );
}
