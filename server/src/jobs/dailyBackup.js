import { backupsOf, keepBackup } from '../backup/automatic.js';
import { holdsData } from '../backup/copyDatabase.js';

// Checked every hour, so that a server that is off at night still gets one a day.
async function chore(services) {
  if (services.database.dialect !== 'sqlite' || !(await holdsData(services.database))) return;
  const now = services.clock();
  const today = await backupsOf(services.config, `daily-${now.toISOString().slice(0, 10)}`);
  if (today.every((name) => name.endsWith('.unfinished'))) await keepBackup(services, 'daily', now);
}

export default { name: 'dailyBackup', schedule: '17 * * * *', chore };
