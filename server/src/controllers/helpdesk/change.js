import { OPEN_STATUSES, rankOf } from '#domain/schemas/helpdesk.js';
import { searchTextOf } from '#domain/text.js';

const ticketSearchText = ({ subject }, client) => searchTextOf(subject, client?.name);

export const derivedColumnsOf = async (ctx, ticket) => ({
  rank: rankOf(ticket),
  searchText: ticketSearchText(ticket, ticket.clientId && (await ctx.db.find('clients', ticket.clientId))),
  updatedAt: ctx.now,
  resolvedAt: OPEN_STATUSES.includes(ticket.status) ? null : (ticket.resolvedAt ?? ctx.now),
});

export async function reindexTicketsOf(ctx, client) {
  const tickets = ctx.db.selectFrom('tickets').select(['id', 'subject']).where('clientId', '=', client.id);
  for (const ticket of await tickets.execute()) {
    const searchText = ticketSearchText(ticket, client);
    await ctx.db.updateTable('tickets').set({ searchText }).where('id', '=', ticket.id).execute();
  }
}

// The one writer of the totals by status. A ticket that is new has no `before`, and a deleted one no `after`.
export async function countChange(ctx, before, after) {
  if (before?.status === after?.status) return;
  if (before) await ctx.db.accumulate('ticketTotals', { status: before.status }, { count: -1 });
  if (after) await ctx.db.accumulate('ticketTotals', { status: after.status }, { count: 1 });
}

export async function changeTicket(ctx, before, changes) {
  const derived = await derivedColumnsOf(ctx, { ...before, ...changes });
  const ticket = await ctx.db.update('tickets', before, { ...changes, ...derived });
  await countChange(ctx, before, ticket);
  ctx.audit('edit', 'ticket', ticket, { before });
  return ticket;
}

// Staff hear of every change already.
export const tellPortal = (ctx, { clientId }) => clientId && ctx.emit([`client:${clientId}`], 'changed');
