import { paymentStateOf } from '#domain/ledger.js';
import { entryName } from '#domain/reportTable.js';

// Money out is negative. `netAmount` is what moved and stayed moved, so that its column can be added up.
export function paymentCsvRow(payment, t) {
  const sign = payment.side === 'sales' ? 1 : -1;
  return {
    ...payment,
    side: t(`terms:side.${payment.side}`),
    status: t(`terms:paymentState.${paymentStateOf(payment)}`),
    amount: sign * payment.amount,
    baseAmount: sign * payment.baseAmount,
    netAmount: payment.status === 'succeeded' ? sign * (payment.amount - payment.refunded) : 0,
  };
}

export const entryCsvRow = (entry, t) => ({ ...entry, kind: entryName(entry, entry.side, t) });

export const problemCsvRow = (problem, t) => ({
  ...problem,
  kind: t(`payments:templates.${problem.kind}.name`),
  refundKind: problem.refundKind && t(`terms:ledger.${problem.refundKind}`),
});
