import { notFound } from '#server/errors.js';
import { when } from '#server/providers/payments/failure.js';
import { comesAfter } from '#server/providers/payments/reports.js';
import { flagRefusal } from '../attention/problems.js';
import { connectionOfPayment, connectionTo, explaining, gatewayOf } from '../gateways/gateway.js';
import { rejectingKeys } from '../gateways/keyState.js';
import { findPayment } from '../records/read.js';
import { applyPaymentReport } from './applyPayment.js';
import { nextCheckOf } from './schedule.js';
import { syncRefunds } from './syncRefunds.js';
import { onlineAmountsOf, UNSETTLED } from './underWay.js';

// Deciding to capture counts the amount as under way, so two approved orders cannot both take one balance.
async function decideCapture(ctx, id) {
  const checkout = await ctx.db.find('checkouts', id);
  const invoice = await ctx.db.find('documents', checkout.documentId);
  // A capture that did not get through is repeated only while the money is still due.
  if (checkout.status !== 'open')
    return checkout.status === 'capturing' && invoice.unpaid && checkout.amount <= invoice.balance;
  const isWanted = !checkout.outdated && checkout.amount <= (await onlineAmountsOf(ctx, invoice)).payable;
  await applyPaymentReport(ctx, id, { status: isWanted ? 'capturing' : 'closed' });
  return isWanted;
}

async function askProvider(ctx, gateway, checkout) {
  if (checkout.status === 'open' && checkout.outdated) return gateway.close(checkout);
  const report = await gateway.inspect(checkout);
  if (report.status !== 'approved') return report;
  const isWanted = await ctx.transact((tx) => decideCapture(tx, checkout.id));
  return isWanted ? gateway.capture(checkout) : { status: checkout.status };
}

// A checkout that we hold to be over is asked about too, in case money moved at the last moment.
async function syncPayment(ctx, gateway, checkout) {
  if (checkout.status === 'succeeded') return checkout;
  const ifUnknown = { status: checkout.status === 'abandoned' ? 'abandoned' : 'expired' };
  const report = await askProvider(ctx, gateway, checkout).catch(when('missing', () => ifUnknown));
  if (!comesAfter(report.status, checkout.status)) return checkout;
  return ctx.transact((tx) => applyPaymentReport(tx, checkout.id, report));
}

// Brings one checkout up to date with its provider. It is safe to run twice at once, and throws the provider's failures.
async function syncCheckout(ctx, checkout, { withRefunds = true } = {}) {
  const connection = await connectionTo(ctx, checkout.provider);
  if (connection?.testMode !== checkout.testMode) return;
  const ask = async () => syncPayment(ctx, gatewayOf(ctx, connection, checkout.currency), checkout);
  const current = await ask().catch(rejectingKeys(ctx, connection));
  if (withRefunds && current.status === 'succeeded')
    await syncRefunds(ctx, gatewayOf(ctx, connection, checkout.currency), current);
}

// For callers who can do nothing about a failure: the job will ask again.
export const trySync = (ctx, checkout, options) =>
  syncCheckout(ctx, checkout, options).catch(
    when(['unreachable', 'keys', 'missing', 'refused'], async ({ reason }) => {
      ctx.log.warn({ provider: checkout.provider, checkoutId: checkout.id, reason }, 'Could not check a payment');
      if (reason === 'keys' && UNSETTLED.includes(checkout.status))
        await ctx.transact((tx) => flagRefusal(tx, checkout, ''));
    }),
  );

const settleAll = (ctx, checkouts) =>
  Promise.all(checkouts.map((checkout) => trySync(ctx, checkout, { withRefunds: false })));

// For a client who may just have paid. Call it outside a transaction, then read the invoice again.
export async function settleOpenCheckouts(ctx, document) {
  const waiting = ctx.db
    .selectFrom('checkouts')
    .selectAll()
    .where('documentId', '=', document.id)
    .where('status', 'in', UNSETTLED);
  await settleAll(ctx, await waiting.orderBy('id', 'desc').limit(5).execute());
}

export async function closeCheckoutsOf(ctx, provider) {
  const outdate = (tx) =>
    tx.db
      .updateTable('checkouts')
      .set({ outdated: true, nextCheckAt: tx.now })
      .where('provider', '=', provider)
      .where('status', '=', 'open')
      .returningAll()
      .execute();
  await settleAll(ctx, await ctx.transact(outdate));
}

// The job's turn. The next one is set first, so that a crash or a failure only postpones the question.
export async function checkDueCheckout(ctx, { id }) {
  const checkout = await ctx.transact(async (tx) => {
    const due = await tx.db.get('checkouts', id);
    if (!due?.nextCheckAt || due.nextCheckAt > tx.now) return null;
    return tx.db.update('checkouts', due, { nextCheckAt: nextCheckOf(due, tx.now) });
  });
  if (checkout) await trySync(ctx, checkout);
}

export async function checkPayment(ctx, { id }) {
  const payment = await findPayment(ctx, id);
  const checkout = await ctx.db.selectFrom('checkouts').selectAll().where('paymentId', '=', id).executeTakeFirst();
  if (!checkout) throw notFound();
  await connectionOfPayment(ctx, payment);
  await explaining(ctx, checkout.provider, () => syncCheckout(ctx, checkout));
  return ctx.db.find('payments', id);
}
