import { flag, optionalText } from '../tables.js';

export async function up({ addColumn }) {
  await addColumn('items', 'counted', flag(true));
  // When counting was switched on, for a product that began without it.
  await addColumn('items', 'countedSince', optionalText());
}
