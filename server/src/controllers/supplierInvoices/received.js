import { sideOf } from '#domain/documents.js';
import * as invoicing from '../invoicing/index.js';
import { recordPayment } from '../payments/index.js';

const receivedFor = (ctx, { id }) =>
  ctx.db.selectFrom('receivedEInvoices').selectAll().where('documentId', '=', id).executeTakeFirst();

// Whatever of the total the supplier no longer asks for.
const prepaidOf = ({ totals: { total, rounding, prepaid, due } }) => Math.max(0, prepaid, total + rounding - due);

export async function findReceived(ctx, id) {
  const document = await invoicing.findDocument(ctx, id);
  return (sideOf(document) === 'purchases' && (await receivedFor(ctx, document))) || {};
}

export async function showReceived(ctx, { id }) {
  const { stated, accountChange } = await findReceived(ctx, id);
  if (!stated) return { isEInvoice: false };
  const { currency, payment, earlier } = stated;
  return { isEInvoice: true, ...payment, currency, earlier, prepaid: prepaidOf(stated), accountChange };
}

// What the supplier says is already paid becomes a payment that names no bank account, and can be reversed like any.
export async function bookPrepaid(ctx, bill) {
  const stated = bill.type === 'purchaseInvoice' && !bill.isExpense && (await receivedFor(ctx, bill))?.stated;
  const amount = stated && stated.currency === bill.currency && Math.min(prepaidOf(stated), bill.balance);
  if (!amount) return;
  const date = bill.issueDate < ctx.today ? bill.issueDate : ctx.today;
  await recordPayment(ctx, { id: bill.id, amount, date, method: 'other', note: ctx.t('eInvoices:prepaidNote') });
  Object.assign(bill, await ctx.db.find('documents', bill.id));
}
