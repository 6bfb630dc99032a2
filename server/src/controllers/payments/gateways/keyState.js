import { when } from '#server/providers/payments/failure.js';
import { gatewayOf } from './gateway.js';

// A connection's keys are `untested`, `accepted` or `rejected`. What was learnt of keys that have since been replaced
// is dropped. Call these outside a transaction.
async function noteKeys(ctx, { id, sealedSecrets, keyState: known }, keyState) {
  if (!id || known === keyState) return;
  await ctx.transact((tx) =>
    tx.db
      .updateTable('paymentConnections')
      .set({ keyState })
      .where('id', '=', id)
      .where('sealedSecrets', '=', sealedSecrets)
      .execute(),
  );
}

export const rejectingKeys = (ctx, connection) =>
  when('keys', async (failure) => {
    await noteKeys(ctx, connection, 'rejected');
    throw failure;
  });

// For a call that shows whether clients could pay with these keys.
export async function provingKeys(ctx, connection, work, currency) {
  const call = async () => work(gatewayOf(ctx, connection, currency));
  const result = await call().catch(rejectingKeys(ctx, connection));
  await noteKeys(ctx, connection, 'accepted');
  return result;
}

export const untestedConnections = (db) =>
  db.selectFrom('paymentConnections').select(['id', 'workspaceId']).where('keyState', '=', 'untested').execute();

// Keys that a program saved, or that were saved while the provider was down.
export async function testUntestedKeys(ctx, { id }) {
  const connection = await ctx.db.get('paymentConnections', id);
  if (!connection) return;
  await provingKeys(ctx, connection, (gateway) => gateway.test()).catch(
    when(['unreachable', 'keys', 'missing', 'refused'], () => {}),
  );
}
