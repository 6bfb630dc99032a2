import { requiredText } from '../tables.js';

export async function up({ table, index }) {
  await table('publishedEvents', { name: requiredText(), recordId: requiredText() });
  await index('publishedEvents', ['workspaceId', 'id']);
  await index('publishedEvents', ['createdAt']);
}
