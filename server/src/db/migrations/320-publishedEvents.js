import { requiredText } from '../tables.js';

export async function up({ table }) {
  // They are only ever forgotten by age, so the key is their one index.
  await table(
    'publishedEvents',
    { id: requiredText(), createdAt: requiredText(), name: requiredText(), recordId: requiredText() },
    { key: ['createdAt', 'id'] },
  );
}
