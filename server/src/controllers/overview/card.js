import { daysBetween } from '#domain/dates.js';
import { medianOf } from '#domain/median.js';
import { openPromiseOf, overdueOf, showClient } from '../crm/index.js';

const LATEST_PAYMENTS = 50;

// From issue to the last payment, over the invoices that the client settled most lately.
async function usualDaysToPay(ctx, clientId) {
  const paid = await ctx.db
    .selectFrom('payments')
    .innerJoin('documents', 'documents.id', 'payments.documentId')
    .select(['documents.id', 'documents.issueDate', 'documents.paidOn'])
    .where('payments.partyId', '=', clientId)
    .where('payments.side', '=', 'sales')
    .where('payments.status', '=', 'succeeded')
    .orderBy('payments.date', 'desc')
    .limit(LATEST_PAYMENTS)
    .execute();
  const settled = new Map(paid.filter(({ paidOn }) => paidOn).map((invoice) => [invoice.id, invoice]));
  return medianOf([...settled.values()].map(({ issueDate, paidOn }) => Math.max(0, daysBetween(issueDate, paidOn))));
}

// A client with the figures of their card.
export async function showClientCard(ctx, { id }) {
  const client = await showClient(ctx, { id });
  if (!ctx.can('invoices')) return client;
  return {
    ...client,
    overdue: await overdueOf(ctx, id),
    usualDaysToPay: await usualDaysToPay(ctx, id),
    promise: await openPromiseOf(ctx, id),
  };
}
