import { isUnpaid } from '#domain/documents.js';
import { sumOf } from '#domain/money.js';

export const UNSETTLED = ['open', 'capturing', 'pending'];

// Adds to each invoice the `pendingAmount` that is on its way online, and the rest of its balance as `payable`.
export async function withPendingAmounts(ctx, invoices) {
  const ids = invoices.map(({ id }) => id);
  const agreed = ctx.db.selectFrom('checkouts').where('status', 'in', ['capturing', 'pending']);
  const all = ids.length ? await agreed.select(['documentId', 'amount']).where('documentId', 'in', ids).execute() : [];
  return invoices.map((invoice) => {
    const own = all.filter(({ documentId }) => documentId === invoice.id);
    const pendingAmount = sumOf(own, 'amount');
    const payable = isUnpaid(invoice) ? Math.max(0, invoice.balance - pendingAmount) : 0;
    return { ...invoice, pendingAmount, payable };
  });
}

export async function onlineAmountsOf(ctx, document) {
  if (document.type !== 'salesInvoice') return { pendingAmount: 0, payable: 0 };
  const [{ pendingAmount, payable }] = await withPendingAmounts(ctx, [document]);
  return { pendingAmount, payable };
}
