import { clearInvoiceProblems } from '../attention/problems.js';

// Marks them at once, and leaves telling the provider to the job, outside this transaction.
export async function outdateCheckouts(ctx, documentId) {
  const { numUpdatedRows } = await ctx.db
    .updateTable('checkouts')
    .set({ outdated: true, nextCheckAt: ctx.now })
    .where('documentId', '=', documentId)
    .where('status', '=', 'open')
    .executeTakeFirst();
  if (numUpdatedRows) ctx.wake('checkPayments');
}

// What follows from a new balance or status on an invoice that has had a checkout.
export async function followInvoice(ctx, invoice) {
  await outdateCheckouts(ctx, invoice.id);
  if (!invoice.unpaid) await clearInvoiceProblems(ctx, invoice.id);
}
