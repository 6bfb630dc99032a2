import { AREA_OF_SIDE } from '#domain/documents.js';
import { worthOfPart } from '#domain/exchange.js';
import { digest } from '#server/config/secret.js';
import { conflict, invalid, notFound } from '#server/errors.js';
import { when } from '#server/providers/payments/failure.js';
import { findActive } from '../../workspace/index.js';
import { watchClosely } from '../checkouts/applyRefund.js';
import { giveUpRefund, sendRefund } from '../checkouts/syncRefunds.js';
import { checkStep, connectionOfPayment, gatewayOf, providerName, refusalFor } from '../gateways/gateway.js';
import { freeCreditOf, heldCredit, postingDate } from '../../books/index.js';
import { moveRefund } from '../records/moveRefund.js';
import { findPayment, withRefunds } from '../records/read.js';
import { creditAccountOf } from './credit.js';
import { checkBaseAmount } from './record.js';

async function refundableOf(ctx, payment) {
  const [{ refundable }] = await withRefunds(ctx, [payment]);
  if (refundable === 0) throw conflict('payments:nothingToRefund');
  return refundable;
}

async function paymentRefundPlan(ctx, { id, amount, ...input }) {
  const payment = await findPayment(ctx, id);
  const most = await refundableOf(ctx, payment);
  const { side, partyId, currency } = payment;
  const method = input.method ?? payment.method;
  return { ...input, kind: 'refund', payment, side, partyId, currency, method, most, amount: amount ?? most };
}

async function creditRefundPlan(ctx, { id: partyId, side = 'sales', paymentId, amount, ...input }) {
  const payment = paymentId && (await ctx.db.find('payments', paymentId, 'paymentId'));
  const { account } = await creditAccountOf(ctx, { id: partyId, side, currency: payment?.currency ?? input.currency });
  const credit = await freeCreditOf(ctx, account);
  ctx.demand(AREA_OF_SIDE[side]);
  if (payment && (payment.partyId !== partyId || payment.side !== side || !payment.providerRef))
    throw notFound('paymentId');
  if (!payment && !input.method) throw invalid({ method: 'required' });
  if (credit === 0) throw conflict('payments:noCredit');
  const most = payment ? Math.min(credit, await refundableOf(ctx, payment)) : credit;
  const method = payment?.method ?? input.method;
  return { ...input, ...account, kind: 'creditRefund', payment, method, most, amount: amount ?? most };
}

// The pipeline remembers an answer only once it has one, so a second tap during the provider's call is caught here.
const requestKeyOf = (ctx) => ctx.request.idempotencyKey && digest(`${ctx.user.id} ${ctx.request.idempotencyKey}`);

async function earlierRefund(ctx, { id, paymentId = id }) {
  if (!requestKeyOf(ctx)) return null;
  const refunds = ctx.db.selectFrom('refunds').selectAll().where('requestKey', '=', requestKeyOf(ctx));
  return refunds
    .where((eb) => eb.or({ paymentId, partyId: id }))
    .where('status', '<>', 'failed')
    .executeTakeFirst();
}

// A refund through a provider is only written down here. The books change when the provider confirms it.
async function openRefund(ctx, planOf, input) {
  if (input.bankAccountId) await findActive(ctx, 'bankAccounts', input.bankAccountId, 'bankAccountId');
  const { payment, most, ...plan } = await planOf(ctx, input);
  if (plan.amount > most) throw conflict('payments:refundTooLarge', { most: ctx.money(most, plan.currency) }, 'amount');
  const isOnline = Boolean(payment?.providerRef) && plan.method === payment.method;
  const connection = isOnline && (await connectionOfPayment(ctx, payment));
  if (isOnline) checkStep(ctx, payment.method, plan);
  checkBaseAmount(ctx, plan);
  const refund = await ctx.db.create('refunds', {
    ...plan,
    // Unless the bank says otherwise, money goes back at the rate at which it came.
    baseAmount: (!isOnline && plan.baseAmount) || worthOfPart(plan.amount, payment ?? (await heldCredit(ctx, plan))),
    status: 'requested',
    date: isOnline ? postingDate(ctx, 'provider') : postingDate(ctx, 'refund', plan.date, { payment }),
    paymentId: payment?.id,
    requestKey: requestKeyOf(ctx),
    bankAccountId: isOnline || plan.bankAccountId === undefined ? payment?.bankAccountId : plan.bankAccountId,
  });
  if (!isOnline) return { refund: await moveRefund(ctx, refund, { status: 'succeeded' }) };
  await watchClosely(ctx, payment.id);
  ctx.audit('create', refund.kind, refund, {
    label: providerName(ctx, payment.method),
    changes: { amount: [null, refund.amount] },
  });
  return { refund, payment, connection };
}

async function askProvider(ctx, { refund, payment, connection }) {
  const send = async () => sendRefund(ctx, gatewayOf(ctx, connection, payment.currency), payment, refund);
  await send()
    .catch(
      when('unreachable', () => ctx.warn('payments:refundWaiting', { provider: providerName(ctx, payment.method) })),
    )
    .catch(
      when(['refused', 'missing', 'keys'], async (failure) => {
        await giveUpRefund(ctx, refund, { quietly: true });
        throw refusalFor(ctx, payment.method, failure);
      }),
    );
  return ctx.db.find('refunds', refund.id);
}

const refunding = (planOf) => async (ctx, input) => {
  const opened = await ctx.transact(async (tx) => {
    const earlier = await earlierRefund(tx, input);
    return earlier ? { refund: earlier } : openRefund(tx, planOf, input);
  });
  return opened.connection ? askProvider(ctx, opened) : opened.refund;
};

export const refundPayment = refunding(paymentRefundPlan);
export const refundCredit = refunding(creditRefundPlan);
