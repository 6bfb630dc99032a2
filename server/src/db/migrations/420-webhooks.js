import { flag, integer, json, requiredText } from '../tables.js';

// A delivery is a row of the outbox, whose `recordId` is its webhook.
export async function up({ table, index, addColumn }) {
  await table('webhooks', { version: integer(1), url: requiredText(), events: json([]), sealedSecret: requiredText() });
  await index('webhooks', ['workspaceId', 'id']);
  await index('outbox', ['createdAt'], { name: 'webhooks', where: `"channel" = 'webhook'` });
  // Spares every other workspace a query for each event.
  await addColumn('workspaces', 'hasWebhooks', flag());
}
