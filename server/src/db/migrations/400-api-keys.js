import { optionalText, ownedBy, reference, requiredText } from '../tables.js';

export async function up({ table, index, addColumn }) {
  await table('apiKeys', {
    name: requiredText(),
    roleId: reference('roles'),
    makerId: ownedBy('users'),
    keyDigest: requiredText(),
    lastUsedAt: optionalText(),
  });
  await index('apiKeys', ['keyDigest'], { unique: true });
  await index('apiKeys', ['workspaceId', 'id']);
  await index('apiKeys', ['roleId', 'workspaceId']);
  await index('apiKeys', ['makerId']);
  // The name stays in the log after the key is revoked.
  await addColumn('auditEntries', 'keyName', optionalText());
}
