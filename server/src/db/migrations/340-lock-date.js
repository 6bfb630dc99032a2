import { optionalText } from '../tables.js';

export async function up({ addColumn }) {
  // The last day of the closed periods.
  await addColumn('workspaces', 'lockDate', optionalText());
}
