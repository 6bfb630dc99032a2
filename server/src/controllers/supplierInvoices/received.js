import { isReturn, sideOf } from '#domain/documents.js';
import * as invoicing from '../invoicing/index.js';
import { recordPayment } from '../payments/index.js';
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

// What the supplier says is already paid becomes a payment that names no bank account, and can be reversed like any.
async function bookPrepaid(ctx, bill, stated) {
  const amount = Math.min(prepaidToBook(bill, stated), bill.balance);
  if (!amount) return;
  const date = bill.issueDate < ctx.today ? bill.issueDate : ctx.today;
  await recordPayment(ctx, { id: bill.id, amount, date, method: 'other', note: ctx.t('eInvoices:prepaidNote') });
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
