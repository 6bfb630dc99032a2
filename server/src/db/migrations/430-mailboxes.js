import { flag, integer, requiredText } from '../tables.js';

export async function up({ table, index, addColumn }) {
  await table('mailboxes', {
    address: requiredText(),
    username: requiredText(),
    sealedSecrets: requiredText(),
    smtpHost: requiredText(),
    smtpPort: integer(),
    testedAt: requiredText(),
  });
  await index('mailboxes', ['workspaceId'], { unique: true });
  // So that asking whether mail can be sent costs no query.
  await addColumn('workspaces', 'hasMailbox', flag());
}
