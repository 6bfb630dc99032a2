import { isUnpaid } from '#domain/documents.js';
import { applyCredit } from '../payments/index.js';

// The one bill that a credit note or a correction says it is for, if that has been entered.
export async function billNamedIn(ctx, partyId, { isCredit, isCorrection, earlier, number, currency }) {
  if (!earlier || !(isCredit || isCorrection)) return undefined;
  const bills = await ctx.db
    .selectFrom('documents')
    .selectAll()
    .where((eb) => eb.and({ type: 'purchaseInvoice', partyId, currency }))
    .where('supplierNumber', 'in', earlier.split(', '))
    .where('supplierNumber', '<>', number)
    .where('status', '<>', 'void')
    .execute();
  return bills.length === 1 ? bills[0] : undefined;
}

// Its lines need not be the bill's, so it is issued as credit. That goes toward the bill at once, lest it be paid whole.
export async function setAgainstBill(ctx, note, stated) {
  const bill = await billNamedIn(ctx, note.partyId, stated);
  if (!bill || !isUnpaid(bill) || bill.currency !== note.currency || note.total === 0) return;
  await applyCredit(ctx, { id: bill.id, amount: Math.min(note.total, bill.balance) });
}
