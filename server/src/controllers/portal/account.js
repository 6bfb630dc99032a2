import { descending, tablePage } from '#server/db/sorting.js';
import { notFound } from '#server/errors.js';
import { salesStatementPdf, statementOf } from '../reports/index.js';
import { hasReceipt, receiptPdf } from '../payments/index.js';
import { clientPayments, withBookedRefunds } from './clientView.js';
import { owedByCurrency } from '../books/index.js';

const ROWS_PER_PAGE = 50;

export async function showOwnAccount(ctx) {
  const client = await ctx.db.find('clients', ctx.user.clientId);
  const balances = await owedByCurrency(ctx, client);
  return { ...client, ...balances[0], balances };
}

export const RECEIPT_TABLE = { indexed: { date: descending('date', 'id') }, sorted: { amount: 'baseAmount' } };

export async function listOwnReceipts(ctx, paging) {
  const received = clientPayments(ctx)
    .select((eb) =>
      eb.selectFrom('documents').select('number').whereRef('documents.id', '=', 'documentId').as('number'),
    )
    .where('partyId', '=', ctx.user.clientId)
    .where('status', '<>', 'failed');
  const found = await tablePage(ctx, received, paging, RECEIPT_TABLE);
  return { ...found, items: await withBookedRefunds(ctx, found.items) };
}

export async function showOwnReceiptPdf(ctx, { id }) {
  const payment = await ctx.db.find('payments', id);
  if (payment.partyId !== ctx.user.clientId || !hasReceipt(payment)) throw notFound();
  return receiptPdf(ctx, payment);
}

export async function showOwnStatement(ctx, input) {
  const { rows, ...rest } = await statementOf(ctx, { limit: ROWS_PER_PAGE, ...input, partyId: ctx.user.clientId });
  return { ...rest, items: rows };
}

export const showOwnStatementPdf = (ctx, period) => salesStatementPdf(ctx, { ...period, partyId: ctx.user.clientId });
