import { shareOut } from '#domain/pricing/index.js';
import { instalmentsOf } from './instalments.js';
import { splitInvoice } from './split.js';

// Where an invoice is named as late, as a fee, or as a schedule's.
const LINKS = [
  ['lateFees', 'documentId'],
  ['lateFees', 'feeId'],
  ['recurringRuns', 'documentId'],
];

// The same days, with the new total shared out as the old one was. A due date that was changed ends the plan.
async function splitLike(ctx, original, copy) {
  const plan = await instalmentsOf(ctx, original);
  if (plan[0]?.dueDate !== copy.dueDate) return;
  const amounts = shareOut(
    copy.balance,
    plan.map(({ amount }) => amount),
  );
  if (amounts.includes(0)) return;
  await splitInvoice(ctx, {
    id: copy.id,
    instalments: plan.map(({ dueDate }, at) => ({ dueDate, amount: amounts[at] })),
  });
  Object.assign(copy, await ctx.db.find('documents', copy.id));
}

// To the client, a corrected invoice is the same debt: they keep their instalments, and pay no late fee twice.
export async function carryOverTerms(ctx, original, copy) {
  if (copy.type !== 'salesInvoice' || copy.partyId !== original.partyId) return;
  for (const [table, column] of LINKS)
    await ctx.db.updateTable(table).set(column, copy.id).where(column, '=', original.id).execute();
  await splitLike(ctx, original, copy);
}
