import { AREA_OF_SIDE, INVOICE_TYPE_OF_SIDE } from '#domain/documents.js';
import { partsWorth } from '#domain/exchange.js';
import { spreadOver } from '#domain/ledger.js';
import { LIMITS } from '#domain/limits.js';
import { sumOf } from '#domain/money.js';
import { filtered } from '#server/db/queries.js';
import { newId } from '#server/db/scope.js';
import { conflict, invalid, notFound } from '#server/errors.js';
import { withPendingAmounts } from '../checkouts/underWay.js';
import { IS_UNPAID, withDueParts } from '../../invoicing/index.js';
import { checkBaseAmount, keepAsCredit, recordPayment } from './record.js';

// Oldest first.
async function unpaidInvoices(ctx, { partyId, side = 'sales', documentIds, currency }) {
  ctx.demand(AREA_OF_SIDE[side]);
  await ctx.db.find('clients', partyId, 'partyId');
  return filtered(ctx.db.selectFrom('documents'), { partyId, currency, type: INVOICE_TYPE_OF_SIDE[side] })
    .select(['id', 'type', 'status', 'number', 'issueDate', 'dueDate', 'balance', 'currency', 'baseBalance'])
    .select('hasInstalments')
    .where(IS_UNPAID)
    .$if(documentIds?.length > 0, (it) => it.where('id', 'in', documentIds))
    .orderBy('issueDate')
    .orderBy('id')
    .limit(LIMITS.receiptInvoices)
    .execute();
}

export const listReceiptInvoices = async (ctx, input) => ({
  items: await withPendingAmounts(ctx, await withDueParts(ctx, await unpaidInvoices(ctx, input))),
  nextCursor: null,
});

// One sum is in one currency: the one that is named, or else that of the chosen invoices, or else the party's.
async function currencyOf(ctx, { partyId, currency, documentIds }) {
  if (currency) return currency;
  const chosen = documentIds?.length && (await ctx.db.get('documents', documentIds[0]));
  return (chosen || (await ctx.db.find('clients', partyId, 'partyId'))).currency ?? ctx.workspace.currency;
}

export async function recordReceipt(ctx, input) {
  const { partyId, side = 'sales', documentIds = [], amount, baseAmount, keepRest, inAdvance, ...details } = input;
  if (inAdvance && documentIds.length) throw invalid({ documentIds: 'payments:notWithAdvance' });
  const currency = await currencyOf(ctx, input);
  const invoices = await unpaidInvoices(ctx, { partyId, side, documentIds, currency });
  checkBaseAmount(ctx, { ...input, currency });
  for (const id of documentIds.filter((chosen) => !invoices.some((it) => it.id === chosen))) {
    const invoice = await ctx.db.find('documents', id, 'documentIds');
    if (invoice.partyId !== partyId || invoice.type !== INVOICE_TYPE_OF_SIDE[side]) throw notFound('documentIds');
    if (invoice.currency !== currency) throw invalid({ documentIds: 'oneCurrency' });
    throw conflict('documents:nothingDue', { number: invoice.number });
  }
  const due = sumOf(invoices, 'balance');
  const kept = inAdvance ? amount : Math.max(0, amount - due);
  if (kept && !keepRest && !inAdvance)
    throw conflict('payments:overpayment', { balance: ctx.money(due, currency) }, 'amount');

  const [id, payments] = [newId(), []];
  const worthOf = baseAmount ? partsWorth(input) : () => undefined;
  const partOf = (share) => ({ ...details, currency, amount: share, baseAmount: worthOf(share), receiptId: id });
  for (const share of spreadOver(invoices, amount - kept)) {
    payments.push(await recordPayment(ctx, { ...partOf(share.amount), id: share.documentId }));
  }
  if (kept) payments.push(await keepAsCredit(ctx, { ...partOf(kept), partyId, side }));
  return { id, currency, amount, baseAmount: sumOf(payments, 'baseAmount'), kept, payments };
}
