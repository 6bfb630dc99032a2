import { resumeOutbox } from '../controllers/notifications/index.js';
import { resumeChecks } from '../controllers/payments/index.js';

// Takes up what was put off while the server's clock was ahead.
const chore = ({ database, clock }) =>
  database.transaction('housekeeping', async (db) => {
    const now = clock().toISOString();
    await resumeOutbox(db, now);
    await resumeChecks(db, now);
  });

export default { name: 'resumeWaits', schedule: '*/10 * * * *', chore };
