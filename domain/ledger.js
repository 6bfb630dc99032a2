// Every kind of ledger entry. Each is named under `ledger` in the `terms` strings.
export const LEDGER_KINDS = [
  'payment',
  'return',
  'writeOff',
  // Credit moves onto an invoice, or back off it. No cash moves.
  'creditApplied',
  'creditWithdrawn',
  // Cash goes back to the payer.
  'refund',
  'creditRefund',
  'chargeback',
  // Cash that had gone back returns.
  'refundFailed',
  'chargebackWon',
  // A provider's payout shows that a payment in another currency came to more or less than at its invoice's rate.
  'exchange',
];

// Fills each invoice in turn. What does not fit is left out.
export function spreadOver(invoices, amount) {
  let left = amount;
  return invoices.flatMap(({ id, balance }) => {
    const share = Math.min(left, balance);
    left -= share;
    return share > 0 ? [{ documentId: id, amount: share }] : [];
  });
}

// A provider takes a refund out of the merchant's balance at once, even while it is pending.
export const isRefundBooked = ({ status }) => status === 'pending' || status === 'succeeded';

// What to call a payment, given with its refunds. Each state is named under `paymentState` in the `terms` strings.
export function paymentStateOf({ side, status, reversedAt, amount, refunded, refunds }) {
  if (reversedAt) return 'reversed';
  if (status !== 'succeeded') return status;
  if (!refunded) return side === 'purchases' ? 'paidOut' : 'succeeded';
  if (refunds.some((it) => it.kind === 'chargeback' && it.status === 'succeeded')) return 'chargedBack';
  return refunded < amount ? 'partlyRefunded' : 'refunded';
}
