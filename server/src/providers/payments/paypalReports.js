import { fromMajorText } from '#domain/money.js';
import { instantOf, refundReport } from './reports.js';
import { knownCurrency } from './currencies.js';

const CAPTURE_STATUSES = {
  ...{ COMPLETED: 'succeeded', PARTIALLY_REFUNDED: 'succeeded', REFUNDED: 'succeeded' },
  ...{ DECLINED: 'failed', DENIED: 'failed', FAILED: 'failed' },
};
const ORDER_STATUSES = { APPROVED: 'approved', VOIDED: 'expired' };
const REFUND_STATUSES = { COMPLETED: 'succeeded', FAILED: 'failed', CANCELLED: 'failed' };

export const paymentsOf = (order) => order.purchase_units?.[0]?.payments ?? {};

// An order reads COMPLETED even when its capture is pending or declined, so only the capture is believed.
// A capture that we know to have waited was paid when it last changed.
export function orderReport(order, currency, checkout) {
  const capture = paymentsOf(order).captures?.[0];
  if (!capture) return { checkoutRef: order.id, status: ORDER_STATUSES[order.status] ?? 'open' };
  return {
    checkoutRef: order.id,
    status: CAPTURE_STATUSES[capture.status] ?? 'pending',
    paymentRef: capture.id,
    amount: capture.amount && fromMajorText(capture.amount.value, currency),
    currency: capture.amount?.currency_code,
    at: instantOf(
      checkout.status === 'pending' && capture.status === 'COMPLETED' ? capture.update_time : capture.create_time,
    ),
  };
}

// A reversal is a refund record too, with its amount below zero.
export const paypalRefundReport = (refund, currency) =>
  refundReport({
    ref: refund.id,
    ourId: refund.invoice_id,
    amount: refund.amount && Math.abs(fromMajorText(refund.amount.value, currency)),
    status: REFUND_STATUSES[refund.status] ?? 'pending',
    at: instantOf(REFUND_STATUSES[refund.status] === 'failed' ? refund.update_time : refund.create_time),
  });

export const chargebackReport = ({ ref, amount, at }, status) =>
  refundReport({ kind: 'chargeback', ref, amount, at, status });

const SELLER_KEEPS_MONEY = ['RESOLVED_SELLER_FAVOUR', 'RESOLVED_WITH_PAYOUT', 'CANCELED_BY_BUYER', 'DENIED'];

// { at } once every dispute about a payment is won. One that is closed as NONE was replaced by another, which decides.
export function victoryIn(disputes) {
  const outcomeOf = (dispute) => dispute.dispute_outcome?.outcome_code;
  const deciding = disputes.filter((it) => outcomeOf(it) !== 'NONE');
  if (deciding.length === 0 || !deciding.every((it) => SELLER_KEEPS_MONEY.includes(outcomeOf(it)))) return null;
  return {
    at: deciding
      .map((it) => instantOf(it.update_time))
      .sort()
      .at(-1),
  };
}

export const reversalReport = (resource, currency) =>
  chargebackReport(paypalRefundReport(resource, currency), 'succeeded');

export const captureOfRefund = (refund) =>
  refund.links
    ?.find(({ rel }) => rel === 'up')
    ?.href.split('/')
    .at(-1);

export const PAYPAL_EVENTS = [
  'CHECKOUT.ORDER.APPROVED',
  'CHECKOUT.PAYMENT-APPROVAL.REVERSED',
  ...['COMPLETED', 'PENDING', 'DECLINED', 'DENIED', 'REFUNDED', 'REVERSED'].map((name) => `PAYMENT.CAPTURE.${name}`),
  'CUSTOMER.DISPUTE.RESOLVED',
];

// Most events only say where to look, and the order is then read.
export function eventNews({ event_type: type, resource }, usualCurrency) {
  if (!resource || !PAYPAL_EVENTS.includes(type)) return null;
  if (type.startsWith('CHECKOUT.')) return { checkoutRef: resource.order_id ?? resource.id, askProvider: true };
  if (type.startsWith('CUSTOMER.')) {
    return { paymentRef: resource.disputed_transactions?.[0]?.seller_transaction_id, askProvider: true };
  }
  const paymentRef = captureOfRefund(resource);
  const currency = knownCurrency(resource.amount?.currency_code) ?? usualCurrency;
  if (type.endsWith('REFUNDED')) return { paymentRef, refunds: [paypalRefundReport(resource, currency)] };
  if (type.endsWith('REVERSED')) return { paymentRef, refunds: [reversalReport(resource, currency)] };
  return {
    checkoutRef: resource.supplementary_data?.related_ids?.order_id,
    paymentRef: resource.id,
    askProvider: true,
  };
}
