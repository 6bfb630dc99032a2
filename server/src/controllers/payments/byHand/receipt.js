import { AREA_OF_SIDE, INVOICE_TYPE_OF_SIDE } from '#domain/documents.js';
import { spreadOver } from '#domain/ledger.js';
import { LIMITS } from '#domain/limits.js';
import { sumOf } from '#domain/money.js';
import { filtered } from '#server/db/queries.js';
import { newId } from '#server/db/scope.js';
import { conflict, notFound } from '#server/errors.js';
import { withPendingAmounts } from '../checkouts/underWay.js';
import { IS_UNPAID } from '../../invoicing/index.js';
import { recordPayment } from './record.js';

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

export async function recordReceipt(ctx, { partyId, side, documentIds = [], amount, ...details }) {
  const invoices = await unpaidInvoices(ctx, { partyId, side, documentIds });
  for (const id of documentIds.filter((chosen) => !invoices.some((it) => it.id === chosen))) {
    const invoice = await ctx.db.find('documents', id, 'documentIds');
    if (invoice.partyId !== partyId || invoice.type !== INVOICE_TYPE_OF_SIDE[side ?? 'sales'])
      throw notFound('documentIds');
    throw conflict('documents:nothingDue', { number: invoice.number });
  }
  const due = sumOf(invoices, 'balance');
  if (amount > due) throw conflict('payments:overpayment', { balance: ctx.money(due) }, 'amount');

  const [id, payments] = [newId(), []];
  for (const share of spreadOver(invoices, amount)) {
    payments.push(await recordPayment(ctx, { ...details, id: share.documentId, amount: share.amount, receiptId: id }));
  }
  return { id, amount, payments };
}
