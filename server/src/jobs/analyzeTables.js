import { analyzeChangedTables } from '../db/sqliteStatistics.js';

// PostgreSQL does this by itself.
async function chore({ database }) {
  if (database.dialect === 'sqlite') await analyzeChangedTables((step) => database.transaction('housekeeping', step));
}

export default { name: 'analyzeTables', schedule: '* * * * *', chore };
