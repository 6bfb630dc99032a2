import { json, ownedBy, requiredText, text } from '../tables.js';

export async function up({ table, index, addColumn }) {
  await addColumn('workspaces', 'clientFields', json([]));
  for (const number of [1, 2, 3, 4, 5]) await addColumn('clients', `custom${number}`, text());

  await table('clientFilters', { userId: ownedBy('users'), name: requiredText(), filters: json({}) });
  await index('clientFilters', ['userId']);
}
