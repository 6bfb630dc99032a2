import { analyzeChangedTables } from '../db/sqliteStatistics.js';

// PostgreSQL does this by itself.
async function chore({ database }) {
  if (database.dialect === 'sqlite') await database.transaction('housekeeping', analyzeChangedTables);
}

export default { name: 'analyzeTables', schedule: '* * * * *', chore };
