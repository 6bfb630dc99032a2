import { sql } from 'kysely';
import { duePartOf, openInstalments } from '#domain/instalments.js';

// As `openInstalments`, from the columns of an invoice's balance, its later instalments' sum and this one's amount.
export function openOfInstalment(...columns) {
  const [owed, later, amount] = columns.map((name) => sql.ref(name));
  return sql`case when ${owed} <= ${later} then 0
    when "isFirst" or ${owed} < ${later} + ${amount} then ${owed} - ${later} else ${amount} end`;
}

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

// Gives each listed invoice that is split and unpaid its `duePart`.
export async function withDueParts(ctx, invoices) {
  for (const invoice of invoices.filter((it) => it.hasInstalments && it.balance > 0)) {
    invoice.duePart = duePartOf({ ...invoice, instalments: await instalmentsOf(ctx, invoice) }, ctx.today);
  }
  return invoices;
}
