import { userIdsOf } from './callers.js';
import { runPrecompiled } from './precompiled.js';

// Nearly every write runs both of these.
export async function readKey(db, userId, key) {
  const [row] = await runPrecompiled(db, 'read key', [userId, key], (slots) =>
    db
      .selectFrom('idempotencyKeys')
      .select(['fingerprint', 'answer', 'heldUntil'])
      .where('userId', '=', slots[0])
      .where('key', '=', slots[1]),
  );
  return row;
}

export function storeKey(db, row) {
  const columns = Object.keys(row);
  return runPrecompiled(db, `store key ${columns}`, Object.values(row), (slots) =>
    db
      .insertInto('idempotencyKeys')
      .values(Object.fromEntries(columns.map((column, at) => [column, slots[at]])))
      .onConflict((clash) => clash.doNothing()),
  );
}

export const readKeyOfAccount = (db, accountId, key) =>
  db
    .selectFrom('idempotencyKeys')
    .selectAll()
    .where('userId', 'in', userIdsOf(db, accountId))
    .where('key', '=', key)
    .executeTakeFirst();
