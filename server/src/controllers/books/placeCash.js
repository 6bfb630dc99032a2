import { isUnpaid } from '#domain/documents.js';
import { postEntry } from './postEntry.js';

// Money that a provider has taken cannot be turned away: what the invoice has no room for becomes the client's credit.
export function placeCash(ctx, invoice, { amount, baseAmount }, details) {
  const paid = isUnpaid(invoice) ? Math.min(amount, invoice.balance) : 0;
  return postEntry(ctx, { ...details, document: invoice, cash: baseAmount, paid, credit: amount - paid });
}
