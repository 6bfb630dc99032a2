import { rankOf } from '#domain/schemas/helpdesk.js';
import { searchTextOf } from '#domain/text.js';

export const derivedColumnsOf = (ctx, ticket) => ({
  rank: rankOf(ticket),
  searchText: searchTextOf(ticket.subject),
  updatedAt: ctx.now,
});

// The one writer of the totals by status. A ticket that is new has no `before`, and a deleted one no `after`.
export async function countChange(ctx, before, after) {
  if (before?.status === after?.status) return;
  if (before) await ctx.db.accumulate('ticketTotals', { status: before.status }, { count: -1 });
  if (after) await ctx.db.accumulate('ticketTotals', { status: after.status }, { count: 1 });
}

export async function changeTicket(ctx, before, changes) {
  const derived = derivedColumnsOf(ctx, { ...before, ...changes });
  const ticket = await ctx.db.update('tickets', before, { ...changes, ...derived });
  await countChange(ctx, before, ticket);
  ctx.audit('edit', 'ticket', ticket, { before });
  return ticket;
}

// Staff hear of every change already.
export const tellPortal = (ctx, { clientId }) => clientId && ctx.emit([`client:${clientId}`], 'changed');
