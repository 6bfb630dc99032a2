import { userIdsOf } from './callers.js';
import { runPrecompiled } from './precompiled.js';

// Nearly every write runs both of these.
export async function readKey(db, userId, key) {
  const [row] = await runPrecompiled(db, 'read key', { userId, key }, (slots) =>
    db
      .selectFrom('idempotencyKeys')
      .select(['fingerprint', 'answer', 'heldUntil'])
      .where('userId', '=', slots.userId)
      .where('key', '=', slots.key),
  );
  return row;
}

export const storeKey = (db, row) =>
  runPrecompiled(db, 'store key', row, (slots) =>
    db
      .insertInto('idempotencyKeys')
      .values(slots)
      .onConflict((clash) => clash.doNothing()),
  );

export const readKeyOfAccount = (db, accountId, key) =>
  db
    .selectFrom('idempotencyKeys')
    .selectAll()
    .where('userId', 'in', userIdsOf(db, accountId))
    .where('key', '=', key)
    .executeTakeFirst();
