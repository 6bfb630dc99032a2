import { fromStripe, knownCurrency } from './currencies.js';
import { instantOf, refundReport } from './reports.js';

const idOf = (reference) => reference?.id ?? reference;
const timeOf = (record) => instantOf(record?.created * 1000);

// A completed session that is unpaid is a bank debit: only its PaymentIntent says whether that is still under way.
function statusOf({ status, payment_status: paymentStatus, payment_intent: intent }) {
  if (paymentStatus === 'paid') return 'succeeded';
  if (status !== 'complete') return status === 'expired' ? 'expired' : 'open';
  if (intent?.status === 'succeeded') return 'succeeded';
  return ['requires_payment_method', 'canceled'].includes(intent?.status) ? 'failed' : 'pending';
}

// Checkout makes the PaymentIntent when the client pays. When a debit cleared is said only by its event.
export const sessionReport = (session, currency, status = statusOf(session)) => ({
  checkoutRef: session.id,
  status,
  paymentRef: idOf(session.payment_intent),
  amount: session.amount_total && fromStripe(session.amount_total, currency),
  currency: session.currency?.toUpperCase(),
  at: timeOf(session.payment_intent),
});

const REFUND_STATUSES = { succeeded: 'succeeded', failed: 'failed', canceled: 'failed' };

export const stripeRefundReport = (refund, currency) =>
  refundReport({
    ref: refund.id,
    ourId: refund.metadata?.refundId,
    amount: fromStripe(refund.amount, currency),
    status: REFUND_STATUSES[refund.status] ?? 'pending',
    at: REFUND_STATUSES[refund.status] === 'failed' ? undefined : timeOf(refund),
  });

// An inquiry, whose statuses begin with `warning_`, moves no funds.
const FUNDS_WITHDRAWN = /^((appeal_)?(needs_response|under_review)|lost|won)$/;

// How often the funds changed hands, which tells where they are. A fee, or a further withdrawal, is no such change.
function movesOf({ status, balance_transactions: entries }, atLeast) {
  const turns = (entries ?? []).reduce((count, { amount }) => count + Number(count % 2 ? amount > 0 : amount < 0), 0);
  const count = Math.max(atLeast, turns, FUNDS_WITHDRAWN.test(status) ? 1 : 0);
  if (status === 'won') return count + (count % 2);
  // Part of the funds may come back from a dispute that is lost.
  return status === 'lost' && count % 2 === 0 ? count - 1 : count;
}

export function disputeReports(dispute, currency, knownMoves = 0) {
  const moves = movesOf(dispute, knownMoves);
  if (moves === 0) return [];
  const [ref, amount] = [dispute.id, fromStripe(dispute.amount, currency)];
  const isTaken = moves % 2 === 1;
  const lastMove = dispute.balance_transactions?.findLast((entry) => entry.amount < 0 === isTaken);
  const at = timeOf(lastMove ?? (moves === 1 && dispute));
  return [
    refundReport({ kind: 'chargeback', ref, amount, at, status: isTaken ? 'succeeded' : 'failed', step: moves + 1 }),
  ];
}

const MOVES_BY_EVENT = { 'charge.dispute.funds_withdrawn': 1, 'charge.dispute.funds_reinstated': 2 };

const SESSION_EVENTS = {
  'checkout.session.completed': (session) => statusOf({ ...session, status: 'complete' }),
  'checkout.session.async_payment_succeeded': () => 'succeeded',
  'checkout.session.async_payment_failed': () => 'failed',
  'checkout.session.expired': () => 'expired',
};

export const STRIPE_EVENTS = [
  ...Object.keys(SESSION_EVENTS),
  ...['created', 'updated', 'failed'].map((name) => `refund.${name}`),
  ...['created', 'closed', 'funds_withdrawn', 'funds_reinstated'].map((name) => `charge.dispute.${name}`),
];

function newsIn({ type = '', data }, currency) {
  const object = data?.object;
  if (!object) return null;
  if (Object.hasOwn(SESSION_EVENTS, type)) {
    return { checkoutRef: object.id, payment: sessionReport(object, currency, SESSION_EVENTS[type](object)) };
  }
  const paymentRef = idOf(object.payment_intent);
  if (/^(charge\.)?refund\./.test(type)) return { paymentRef, refunds: [stripeRefundReport(object, currency)] };
  if (type.startsWith('charge.dispute.'))
    return { paymentRef, refunds: disputeReports(object, currency, MOVES_BY_EVENT[type]) };
  if (type !== 'charge.refunded') return null;
  const refunds = object.refunds?.data?.map((refund) => stripeRefundReport(refund, currency));
  return { paymentRef, refunds, askProvider: !refunds?.length };
}

// A signed event says all that we need, so money is booked even while Stripe's API is down.
// However late it is delivered, it keeps the time at which it happened.
export function eventNews(event, usualCurrency) {
  const news = newsIn(event, knownCurrency(event.data?.object?.currency) ?? usualCurrency);
  const timed = (report) => report && { ...report, at: report.at ?? timeOf(event) };
  return news && { ...news, payment: timed(news.payment), refunds: news.refunds?.map(timed) };
}
