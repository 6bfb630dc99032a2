import { openInstalments } from '#domain/instalments.js';

// The dated parts of an invoice, each with what is `open` of it. Empty, and at no cost, for one that is not split.
export async function instalmentsOf(ctx, { id, hasInstalments, balance }) {
  if (!hasInstalments) return [];
  return openInstalments(await ctx.db.rowsWith('instalments', { documentId: id }, 'dueDate'), balance);
}

// A split invoice is due when its first open instalment is, which is all that lists and reminders need to know.
export async function followInstalments(ctx, invoice) {
  const instalments = await instalmentsOf(ctx, invoice);
  const { dueDate } = instalments.find(({ open }) => open > 0) ?? instalments.at(-1);
  if (dueDate === invoice.dueDate) return;
  await ctx.db.updateTable('documents').set({ dueDate }).where('id', '=', invoice.id).execute();
  invoice.dueDate = dueDate;
}
