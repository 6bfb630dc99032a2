import { flag, optionalText } from '../tables.js';

// A line that is set aside counts as explained, with nothing booked behind it.
// `bookedOn` is set for one that was booked on a later day than its own.
export async function up({ addColumn, index }) {
  await addColumn('bankLines', 'setAside', flag());
  await addColumn('bankLines', 'bookedOn', optionalText());
  const columns = ['bankAccountId', 'workspaceId', 'date'];
  await index('bankLines', columns, { name: 'setAside', where: '"setAside"' });
  await index('bankLines', columns, { name: 'bookedLater', where: '"bookedOn" is not null' });
}
