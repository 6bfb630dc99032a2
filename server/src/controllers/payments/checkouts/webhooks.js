import { Refusal } from '#server/errors.js';
import { when } from '#server/providers/payments/failure.js';
import { explaining, findConnection, gatewayOf } from '../gateways/gateway.js';
import { applyPaymentReport } from './applyPayment.js';
import { applyRefundReports, watchClosely } from './applyRefund.js';
import { trySync } from './sync.js';

export const locateWebhook =
  (provider) =>
  (db, { workspaceId }) =>
    db
      .selectFrom('paymentConnections')
      .select('workspaceId')
      .where('workspaceId', '=', workspaceId)
      .where('provider', '=', provider)
      .executeTakeFirst();

function checkoutNamedIn(ctx, provider, { checkoutRef, paymentRef }) {
  const checkouts = ctx.db.selectFrom('checkouts').selectAll().where('provider', '=', provider);
  if (checkoutRef) return checkouts.where('providerRef', '=', checkoutRef).executeTakeFirst();
  if (!paymentRef) return null;
  const payment = ctx.db
    .selectFrom('payments')
    .select('id')
    .where('method', '=', provider)
    .where('providerRef', '=', paymentRef);
  return checkouts.where('paymentId', 'in', payment).executeTakeFirst();
}

async function verifiedNews(ctx, provider) {
  const connection = await findConnection(ctx, provider);
  const refuse = () => Promise.reject(new Refusal(400, 'payments:badSignature'));
  const { rawBody, headers } = ctx.request;
  if (!connection.hasWebhook || !rawBody) return refuse();
  return explaining(ctx, provider, () =>
    gatewayOf(ctx, connection).readWebhook(rawBody, headers).catch(when('signature', refuse)),
  );
}

// An event about something that we do not know is the merchant's other business, or a refund that overtook its payment.
// The second is not lost: a payment's refunds are listed as soon as it is booked.
export const receiveWebhook = (provider) => async (ctx) => {
  const news = await verifiedNews(ctx, provider);
  const named = news && (await checkoutNamedIn(ctx, provider, news));
  if (!named) return { received: true };

  const checkout = await ctx.transact(async (tx) => {
    if (news.payment) await applyPaymentReport(tx, named.id, news.payment);
    if (news.refunds) await applyRefundReports(tx, named.paymentId, news.refunds);
    if (news.askProvider && named.paymentId) await watchClosely(tx, named.paymentId);
    return tx.db.find('checkouts', named.id);
  });
  if (news.askProvider) await trySync(ctx, checkout);
  return { received: true };
};
