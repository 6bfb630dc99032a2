import { addSeconds } from '#domain/dates.js';
import { forgetOldDeliveries } from '../controllers/webhooks/index.js';
import { KEY_LIFETIME_SECONDS } from '../pipeline/idempotency.js';

const KEYS_PER_RUN = 2000;
const DELIVERY_LIFETIME_SECONDS = 30 * 24 * 3600;

async function chore({ database, clock }) {
  const now = clock().toISOString();
  await database.transaction('housekeeping', async (db) => {
    const oldKeys = db
      .selectFrom('idempotencyKeys')
      .select('at')
      .where('at', '<', addSeconds(now, -KEY_LIFETIME_SECONDS))
      .orderBy('at')
      .limit(KEYS_PER_RUN);
    await db.deleteFrom('idempotencyKeys').where('at', 'in', oldKeys).execute();
    await forgetOldDeliveries(db, addSeconds(now, -DELIVERY_LIFETIME_SECONDS));
    await db.deleteFrom('sessions').where('expiresAt', '<', now).execute();
  });
}

export default { name: 'forgetExpired', schedule: '*/10 * * * *', chore };
