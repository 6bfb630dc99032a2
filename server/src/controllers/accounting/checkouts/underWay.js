import { isUnpaid } from '#domain/documents.js';
import { sumOf } from '#domain/money.js';

export const UNSETTLED = ['open', 'capturing', 'pending'];

// Adds `pendingAmount` to each invoice: what its client has agreed to pay online, and has yet to arrive.
export async function withPendingAmounts(ctx, invoices) {
  const ids = invoices.map(({ id }) => id);
  const agreed = ctx.db.selectFrom('checkouts').where('status', 'in', ['capturing', 'pending']);
  const all = ids.length ? await agreed.select(['documentId', 'amount']).where('documentId', 'in', ids).execute() : [];
  return invoices.map((invoice) => {
    const own = all.filter(({ documentId }) => documentId === invoice.id);
    return { ...invoice, pendingAmount: sumOf(own, 'amount') };
  });
}

// `payable` is the balance, less the money that is already on its way.
export async function onlineAmountsOf(ctx, document) {
  if (document.type !== 'salesInvoice') return { pendingAmount: 0, payable: 0 };
  const [{ pendingAmount }] = await withPendingAmounts(ctx, [document]);
  return { pendingAmount, payable: isUnpaid(document) ? Math.max(0, document.balance - pendingAmount) : 0 };
}
