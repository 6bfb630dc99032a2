import { mergeSearchIndexes } from '../db/sqliteSearchMerging.js';

// PostgreSQL does this by itself.
async function chore({ database }) {
  if (database.dialect === 'sqlite') await mergeSearchIndexes((step) => database.transaction('housekeeping', step));
}

export default { name: 'mergeSearchIndexes', schedule: '47 */4 * * *', chore };
