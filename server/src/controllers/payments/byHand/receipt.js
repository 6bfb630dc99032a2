import { AREA_OF_SIDE, INVOICE_TYPE_OF_SIDE } from '#domain/documents.js';
import { spreadOver } from '#domain/ledger.js';
import { LIMITS } from '#domain/limits.js';
import { sumOf } from '#domain/money.js';
import { filtered } from '#server/db/queries.js';
import { newId } from '#server/db/scope.js';
import { conflict, invalid, notFound } from '#server/errors.js';
import { withPendingAmounts } from '../checkouts/underWay.js';
import { IS_UNPAID } from '../../invoicing/index.js';
import { keepAsCredit, recordPayment } from './record.js';

// Oldest first.
async function unpaidInvoices(ctx, { partyId, side = 'sales', documentIds }) {
  ctx.demand(AREA_OF_SIDE[side]);
  await ctx.db.find('clients', partyId, 'partyId');
  return filtered(ctx.db.selectFrom('documents'), { partyId, type: INVOICE_TYPE_OF_SIDE[side] })
    .select(['id', 'type', 'status', 'number', 'issueDate', 'dueDate', 'balance'])
    .where(IS_UNPAID)
    .$if(documentIds?.length > 0, (it) => it.where('id', 'in', documentIds))
    .orderBy('issueDate')
    .orderBy('id')
    .limit(LIMITS.receiptInvoices)
    .execute();
}

export const listReceiptInvoices = async (ctx, input) => ({
  items: await withPendingAmounts(ctx, await unpaidInvoices(ctx, input)),
  nextCursor: null,
});

export async function recordReceipt(ctx, input) {
  const { partyId, side = 'sales', documentIds = [], amount, keepRest, inAdvance, ...details } = input;
  if (inAdvance && documentIds.length) throw invalid({ documentIds: 'payments:notWithAdvance' });
  const invoices = await unpaidInvoices(ctx, { partyId, side, documentIds });
  for (const id of documentIds.filter((chosen) => !invoices.some((it) => it.id === chosen))) {
    const invoice = await ctx.db.find('documents', id, 'documentIds');
    if (invoice.partyId !== partyId || invoice.type !== INVOICE_TYPE_OF_SIDE[side]) throw notFound('documentIds');
    throw conflict('documents:nothingDue', { number: invoice.number });
  }
  const due = sumOf(invoices, 'balance');
  const kept = inAdvance ? amount : Math.max(0, amount - due);
  if (kept && !keepRest && !inAdvance) throw conflict('payments:overpayment', { balance: ctx.money(due) }, 'amount');

  const [id, payments] = [newId(), []];
  for (const share of spreadOver(invoices, amount - kept)) {
    payments.push(await recordPayment(ctx, { ...details, id: share.documentId, amount: share.amount, receiptId: id }));
  }
  if (kept) payments.push(await keepAsCredit(ctx, { ...details, partyId, side, amount: kept, receiptId: id }));
  return { id, amount, kept, payments };
}
