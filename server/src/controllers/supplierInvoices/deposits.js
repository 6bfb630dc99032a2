import { addMonths } from '#domain/dates.js';
import { sumOf } from '#domain/money.js';
import { BLANK_LINE, groupByTaxes, negated } from '#domain/pricing/index.js';
import { between } from '#server/db/queries.js';
import { linesOf } from '../books/index.js';

const [MOST_BILLS, MOST_MONTHS] = [12, 24];

const numberOf = ({ supplierNumber, number }) => supplierNumber || number;

// Whatever of the total the supplier no longer asks for.
export const prepaidOf = ({ totals: { total, rounding, prepaid, due } }) =>
  Math.max(0, prepaid, total + rounding - due);

const billsFrom = (ctx, supplier, { currency }) =>
  ctx.db
    .selectFrom('documents')
    .select(['id', 'number', 'supplierNumber', 'total'])
    .where((eb) => eb.and({ type: 'purchaseInvoice', partyId: supplier.id, currency }))
    .where('status', '<>', 'void')
    .where('creditedAmount', '=', 0);

// The bills that the file names, as far as what it calls prepaid covers them.
async function namedDeposits(ctx, supplier, stated) {
  if (!stated.earlier) return [];
  const named = billsFrom(ctx, supplier, stated).where('supplierNumber', 'in', stated.earlier.split(', '));
  const deposits = [];
  for (const bill of await named.orderBy('id').execute()) {
    const isCovered = sumOf(deposits, 'total') + bill.total <= prepaidOf(stated);
    if (isCovered && !deposits.some((it) => it.supplierNumber === bill.supplierNumber)) deposits.push(bill);
  }
  return deposits;
}

async function deductedBefore(ctx, supplier) {
  const received = await ctx.db
    .selectFrom('receivedEInvoices')
    .innerJoin('documents', 'documents.id', 'receivedEInvoices.documentId')
    .select('stated')
    .where('partyId', '=', supplier.id)
    .where('status', '<>', 'void')
    .execute();
  return received.flatMap(({ stated }) => stated?.depositIds ?? []);
}

// One recent bill, or several in a row, that come to exactly what is prepaid. A bill that is paid in full is left
// alone: it is a card payment far more often, and last month's came to the same.
async function likelyDeposits(ctx, supplier, stated) {
  if (stated.totals.due <= 0) return [];
  const recent = between(
    billsFrom(ctx, supplier, stated),
    'issueDate',
    addMonths(stated.issueDate, -MOST_MONTHS),
    stated.issueDate,
  )
    .where('imported', '=', false)
    .where('supplierNumber', '<>', stated.number)
    .orderBy('issueDate', 'desc')
    .orderBy('id', 'desc');
  const used = await deductedBefore(ctx, supplier);
  const bills = (await recent.limit(MOST_BILLS).execute()).filter(({ id }) => !used.includes(id));
  const runs = bills.flatMap((_, more) => bills.slice(more).map((_first, at) => bills.slice(at, at + more + 1)));
  return runs.find((run) => sumOf(run, 'total') === prepaidOf(stated))?.toReversed() ?? [];
}

// The supplier's earlier bills that make up what the file calls prepaid.
export async function bookedDepositsOf(ctx, supplier, stated) {
  if (prepaidOf(stated) === 0 || stated.isCredit) return [];
  const named = await namedDeposits(ctx, supplier, stated);
  if (named.length) return named;
  const likely = await likelyDeposits(ctx, supplier, stated);
  if (likely.length) ctx.warn('eInvoices:assumedDeposit', { numbers: likely.map(numberOf).join(', ') });
  return likely;
}

// Their cost and tax are in the books already, so they come off the final bill.
export async function deductionsOf(ctx, deposits, t) {
  const lines = [];
  for (const deposit of deposits) {
    const description = t('eInvoices:line.deposit', { number: numberOf(deposit) });
    for (const { amount, tax, taxes } of groupByTaxes(await linesOf(ctx, deposit.id)).map(negated)) {
      lines.push({ ...BLANK_LINE, kind: 'stated', description, qty: 1, unitPrice: amount, amount, tax, taxes });
    }
  }
  return lines;
}
