import { BLANK_LINE, groupByTaxes, negated } from '#domain/pricing/index.js';
import { linesOf } from '../books/index.js';

// Whatever of the total the supplier no longer asks for.
export const prepaidOf = ({ totals: { total, rounding, prepaid, due } }) =>
  Math.max(0, prepaid, total + rounding - due);

// The supplier's earlier bills that the file names, as far as what it calls prepaid covers them.
export async function bookedDepositsOf(ctx, supplier, stated) {
  let left = prepaidOf(stated);
  if (left === 0 || stated.isCredit || !stated.earlier) return [];
  const named = await ctx.db
    .selectFrom('documents')
    .select(['id', 'supplierNumber', 'total'])
    .where((eb) => eb.and({ type: 'purchaseInvoice', partyId: supplier.id, currency: stated.currency }))
    .where('supplierNumber', 'in', stated.earlier.split(', '))
    .where('status', '<>', 'void')
    .where('creditedAmount', '=', 0)
    .orderBy('id')
    .execute();
  const deposits = [];
  for (const bill of named) {
    if (bill.total > left || deposits.some((it) => it.supplierNumber === bill.supplierNumber)) continue;
    deposits.push(bill);
    left -= bill.total;
  }
  return deposits;
}

// Their cost and tax are in the books already, so they come off the final bill.
export async function deductionsOf(ctx, deposits, t) {
  const lines = [];
  for (const { id, supplierNumber: number } of deposits) {
    const description = t('eInvoices:line.deposit', { number });
    for (const { amount, tax, taxes } of groupByTaxes(await linesOf(ctx, id)).map(negated)) {
      lines.push({ ...BLANK_LINE, kind: 'stated', description, qty: 1, unitPrice: amount, amount, tax, taxes });
    }
  }
  return lines;
}
