// Each provider's answers and events are turned into two kinds of report. Both carry a rank that only ever rises at the
// provider, which is how a repeated or late one is recognised.
//
//   a payment report   { checkoutRef, status; paymentRef, amount, currency, at }
//   a refund report    { ref, kind, amount, status, step; ourId, at }
//
// `at` is the provider's own time for that status.

// `approved` and `capturing` are PayPal's: the buyer has agreed, and then we have decided to take the money.
// `closed` is an order that we will leave uncaptured. `foreign` is money taken in a currency that we did not ask for.
// `abandoned` is one that our keys can no longer see, so that any word of it is news.
const CHECKOUT_STATUSES = [
  'abandoned',
  'open',
  'closed',
  'capturing',
  'expired',
  'pending',
  'failed',
  'foreign',
  'succeeded',
];

// Takes what `Date` does, and answers nothing for a time that is missing or unreadable.
export const instantOf = (time) => (time && new Date(time).toJSON()) || undefined;

export const comesAfter = (status, earlier) => CHECKOUT_STATUSES.indexOf(status) > CHECKOUT_STATUSES.indexOf(earlier);

// A refund that succeeded can still fail, when the card behind it is gone. A chargeback that "failed" was won.
const STEPS = { pending: 1, succeeded: 2, failed: 3 };

export const refundReport = (report) => ({ kind: 'refund', step: STEPS[report.status], ...report });
