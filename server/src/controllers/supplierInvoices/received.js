import { isReturn, sideOf } from '#domain/documents.js';
import { total as sumIn } from '#server/db/queries.js';
import { entriesWhere, freeCreditOf } from '../books/index.js';
import * as invoicing from '../invoicing/index.js';
import { applyCredit, recordPayment } from '../payments/index.js';
import { prepaidOf } from './deposits.js';
import { billNamedIn, setAgainstBill } from './namedBill.js';

const receivedFor = (ctx, { id }) =>
  ctx.db.selectFrom('receivedEInvoices').selectAll().where('documentId', '=', id).executeTakeFirst();

// What is prepaid, less what the bill's own lines already deduct.
function prepaidToBook({ total, currency }, stated) {
  if (stated.currency !== currency) return 0;
  const [prepaid, aboveDue] = [prepaidOf(stated), total - stated.totals.due];
  // A bill that comes to what is asked for needs no payment, whoever entered the deduction.
  if (aboveDue === 0) return 0;
  return Math.min(total, prepaid, Math.max(prepaid - (stated.deducted ?? 0), aboveDue));
}

export async function findReceived(ctx, id) {
  const document = await invoicing.findDocument(ctx, id);
  return { document, ...(sideOf(document) === 'purchases' && (await receivedFor(ctx, document))) };
}

export async function showReceived(ctx, { id }) {
  const { document, stated, accountChange } = await findReceived(ctx, id);
  if (!stated) return { isEInvoice: false };
  const { currency, payment, earlier } = stated;
  // One that deducts the bill that it corrects comes to the difference, and both stand.
  const replaced = stated.isCorrection && !stated.deducted && (await billNamedIn(ctx, document.partyId, stated));
  const prepaid = prepaidToBook(document, stated);
  return { isEInvoice: true, ...payment, currency, earlier, prepaid, accountChange, replaces: replaced || null };
}

// What was paid to the supplier in advance, and is still held as credit.
async function advanceWith(ctx, { partyId, currency }) {
  const account = { partyId, side: 'purchases', currency };
  const advances = entriesWhere(ctx, { ...account, kind: 'payment' }).select(sumIn('credit').as('sum'));
  return Math.min(await freeCreditOf(ctx, account), (await advances.executeTakeFirst()).sum);
}

// What the supplier says is already paid comes out of any advance. The rest becomes a payment that names no bank
// account, and can be reversed like any.
async function bookPrepaid(ctx, bill, stated) {
  const prepaid = Math.min(prepaidToBook(bill, stated), bill.balance);
  if (!prepaid) return;
  const { id, issueDate } = bill;
  const advance = Math.min(prepaid, await advanceWith(ctx, bill));
  if (advance) await applyCredit(ctx, { id, amount: advance });
  const payment = {
    date: issueDate < ctx.today ? issueDate : ctx.today,
    method: 'other',
    note: ctx.t('eInvoices:prepaidNote'),
  };
  if (prepaid > advance) await recordPayment(ctx, { id, amount: prepaid - advance, ...payment });
  Object.assign(bill, await ctx.db.find('documents', bill.id));
}

export async function settleAsStated(ctx, document) {
  const stated = sideOf(document) === 'purchases' && !document.isExpense && (await receivedFor(ctx, document))?.stated;
  if (stated) await (isReturn(document) ? setAgainstBill : bookPrepaid)(ctx, document, stated);
}

// The copy that corrects a bill stands for the same file, with its bank details and what it calls prepaid.
export async function carryOverReceived(ctx, bill, { copy }) {
  const received = bill.type === 'purchaseInvoice' && (await receivedFor(ctx, bill));
  if (received) await ctx.db.insertInto('receivedEInvoices', { ...received, documentId: copy.id }).execute();
}
