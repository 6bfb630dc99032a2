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

// What follows from a change to an invoice that has had a checkout.
export async function followInvoice(ctx, before, after) {
  if (after.balance === before.balance && after.status === before.status) return;
  await outdateCheckouts(ctx, after.id);
  if (!after.unpaid) await clearInvoiceProblems(ctx, after.id);
}
