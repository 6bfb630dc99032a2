import { filtered } from '#server/db/queries.js';
import { conflict } from '#server/errors.js';
import { when } from '#server/providers/payments/failure.js';
import { flagProblem } from '../attention/problems.js';
import { closeCheckoutsOf } from '../checkouts/sync.js';
import { UNSETTLED } from '../checkouts/underWay.js';
import { moveRefund } from '../records/moveRefund.js';
import { explaining, gatewayOf, providerName } from '../gateways/gateway.js';

// The checkouts of a connection whose payment or refund has not ended, the latest first.
function unfinishedOf(ctx, { provider, testMode }) {
  const refunding = ctx.db.selectFrom('refunds').select('paymentId').where('status', 'in', ['requested', 'pending']);
  return filtered(ctx.db.selectFrom('checkouts').selectAll(), { provider, testMode })
    .where((eb) => eb('status', 'in', UNSETTLED).or('paymentId', 'in', refunding))
    .orderBy('id', 'desc')
    .execute();
}

// Answers "seen", or the reason why these keys do not see the checkout.
function sightOf(ctx, connection, checkout) {
  const look = async () => gatewayOf(ctx, connection, checkout.currency).inspect(checkout);
  return explaining(ctx, connection.provider, () =>
    look().then(
      () => 'seen',
      when(['keys', 'missing', 'refused'], ({ reason }) => reason),
    ),
  );
}

// Before a connection's keys give way to `next`, or to none. Live money that is under way holds on to keys that still
// see it, unless the next ones do too. Answers whether it has to be abandoned. Call it outside a transaction.
export async function prepareHandOver(ctx, connection, next) {
  await closeCheckoutsOf(ctx, connection.provider);
  const [latest] = await unfinishedOf(ctx, connection);
  if (!latest || connection.testMode) return true;
  const params = { provider: providerName(ctx, connection.provider) };
  const sight = next && !next.testMode && (await sightOf(ctx, next, latest));
  if (sight === 'seen') return false;
  if (sight === 'keys') throw conflict('payments:newKeysRefused', params);
  if ((await sightOf(ctx, connection, latest)) === 'seen') throw conflict('payments:connectionInUse', params);
  return true;
}

// Each answers what is now in doubt.
async function abandonPayment(ctx, checkout) {
  const { paymentId, amount } = checkout;
  await ctx.db.update('checkouts', checkout, { status: 'abandoned', changedAt: ctx.now, nextCheckAt: ctx.now });
  if (paymentId) await ctx.db.update('payments', await ctx.db.find('payments', paymentId), { status: 'failed' });
  return [{ paymentId, amount }];
}

async function abandonRefunds(ctx, { paymentId }) {
  const unanswered = filtered(ctx.db.selectFrom('refunds').selectAll(), { paymentId, status: 'requested' });
  const refunds = await unanswered.execute();
  for (const refund of refunds) await moveRefund(ctx, refund, { status: 'failed' }, { quietly: true });
  return refunds.map(({ id, amount }) => ({ paymentId, refundId: id, amount }));
}

// What we can no longer ask about would block its invoice for good. It counts as failed until the provider says
// otherwise, and staff are asked to look it up.
export async function abandonUnfinished(ctx, connection) {
  const { provider, testMode } = connection;
  for (const checkout of await unfinishedOf(ctx, connection)) {
    const doubts = await (checkout.status === 'succeeded' ? abandonRefunds : abandonPayment)(ctx, checkout);
    const invoice = await ctx.db.find('documents', checkout.documentId);
    for (const doubt of testMode ? [] : doubts) await flagProblem(ctx, 'unconfirmed', invoice, { ...doubt, provider });
  }
}

// New keys may see what the last ones could not.
export async function askAgainAbout(ctx, provider) {
  const waiting = ctx.db.updateTable('checkouts').where('status', 'in', ['abandoned', ...UNSETTLED]);
  await waiting.set({ nextCheckAt: ctx.now }).where('provider', '=', provider).execute();
  ctx.wake('checkPayments');
}
