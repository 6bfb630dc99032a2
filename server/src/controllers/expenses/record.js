import { isOutsideTax } from '#domain/expenses.js';
import { unnamedTax } from '#domain/pricing/index.js';
import { conflict } from '#server/errors.js';
import { attachUpload, findActive } from '../workspace/index.js';
import { postingDate } from '../books/index.js';
import * as invoicing from '../invoicing/index.js';
import { recordPayment, reversePayment } from '../payments/index.js';
import { markToPassOn } from './passOn.js';
import { sundrySupplier } from './sundrySupplier.js';

const TYPE = 'purchaseInvoice';

// No tax is claimed unless one is named.
async function linesFor(ctx, party, { total, description, taxRate = 0, taxIds, categoryId }) {
  const typed = { description, qty: 1, unitPrice: total, taxRate, taxIds };
  const [line] = await invoicing.prepareLines(ctx, { type: TYPE, party }, [typed]);
  const isOutside = isOutsideTax(categoryId) && !taxRate && !taxIds?.length;
  return [isOutside ? { ...line, taxes: [{ ...unnamedTax(0), category: 'outOfScope' }] } : line];
}

// A purchase invoice that is issued and paid in one step. The answer adds its `paymentId`.
export async function createExpense(ctx, input) {
  const { total, partyId, categoryId, attachmentUrl, bankAccountId, reference, clientId } = input;
  ctx.demand('purchases', 'create');
  ctx.demand('purchases', 'edit');
  const date = postingDate(ctx, 'expense', input.date);
  const party = await (partyId ? findActive(ctx, 'clients', partyId, 'partyId') : sundrySupplier(ctx));
  await invoicing.checkCategory(ctx, { type: TYPE }, categoryId);
  if (attachmentUrl) await attachUpload(ctx, attachmentUrl, { area: 'purchases', field: 'attachmentUrl' });

  const fields = { type: TYPE, issueDate: date, dueDate: date, pricesIncludeTax: true, isExpense: true };
  const lines = await linesFor(ctx, party, input);
  const { id } = await invoicing.insertDraft(ctx, party, { ...fields, categoryId, attachmentUrl }, lines);
  const issued = await invoicing.issueDraft(ctx, await ctx.db.find('documents', id));
  await invoicing.warnOfDuplicates(ctx, issued);
  const method = input.method ?? (bankAccountId ? 'bank' : 'other');
  const payment = await recordPayment(ctx, { id, amount: total, date, method, bankAccountId, reference });
  if (clientId) await markToPassOn(ctx, issued, clientId);
  const paid = await invoicing.presentDocument(ctx, await ctx.db.find('documents', id), issued.lines);
  return { ...paid, paymentId: payment.id };
}

// Undoes both of its steps.
export async function voidExpense(ctx, { id }) {
  const expense = await invoicing.findDocument(ctx, id);
  if (!expense.isExpense) throw conflict('expenses:notExpense', { number: expense.number });
  postingDate(ctx, 'voiding', expense.issueDate);
  const payments = await ctx.db.rowsWith('payments', { documentId: id, status: 'succeeded' });
  // Reversing a share of a larger payment would reopen other bills.
  for (const payment of payments.filter(({ receiptId }) => !receiptId)) await reversePayment(ctx, payment);
  return invoicing.voidDocument(ctx, { id });
}
