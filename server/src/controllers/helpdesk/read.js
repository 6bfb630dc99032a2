import { OPEN_STATUSES, rankOf, TICKET_STATUSES } from '#domain/schemas/helpdesk.js';
import { filtered, matching, total } from '#server/db/queries.js';
import { alphabetical, descending, orBlank, tablePage } from '#server/db/sorting.js';
import { notFound } from '#server/errors.js';

const LEAST_OPEN_RANK = rankOf({ status: 'open', priority: 'low' });
const ranksOf = (priority) => [...new Set(TICKET_STATUSES.map((status) => rankOf({ status, priority })))];

// `open` keeps those that are open or pending. It and `priority` are read from the rank, which every index holds.
export function searchTickets(ctx, { q, status, priority, open, categoryId, clientId, assigneeId }) {
  const equal = { 'tickets.status': status, 'tickets.clientId': clientId, categoryId, assigneeId };
  return matching(filtered(ctx.db.selectFrom('tickets'), equal), q, 'tickets.searchText')
    .$if(Boolean(open), (it) => it.where('rank', '>=', LEAST_OPEN_RANK))
    .$if(Boolean(priority), (it) => it.where('rank', 'in', ranksOf(priority)));
}

const described = (query) =>
  query
    .leftJoin('clients', 'clients.id', 'tickets.clientId')
    .leftJoin('ticketCategories as categories', 'categories.id', 'tickets.categoryId')
    .leftJoin('users', 'users.id', 'tickets.assigneeId')
    .selectAll('tickets')
    .select(['clients.name as clientName', 'categories.name as categoryName', 'users.displayName as assigneeName']);

export const TICKET_TABLE = {
  ids: ['tickets.id'],
  indexed: { priority: descending('tickets.rank', 'tickets.updatedAt', 'tickets.id') },
  sorted: {
    subject: alphabetical('subject'),
    clientName: orBlank('clients.sortName'),
    categoryName: orBlank('categories.sortName'),
    assigneeName: alphabetical('users.displayName'),
    updatedAt: 'tickets.updatedAt',
  },
};

export const listTickets = (ctx, input) => tablePage(ctx, described(searchTickets(ctx, input)), input, TICKET_TABLE);

export const OWN_TICKET_TABLE = {
  indexed: { createdAt: descending('createdAt', 'id') },
  sorted: { subject: alphabetical('subject'), updatedAt: 'updatedAt' },
};

export function listOwnTickets(ctx, input) {
  const own = searchTickets(ctx, { ...input, clientId: ctx.user.clientId });
  return tablePage(ctx, own.selectAll(), input, OWN_TICKET_TABLE);
}

// A portal user finds only their own client's tickets. Staff have no client, and so find all.
export const showTicket = (ctx, { id }) =>
  described(searchTickets(ctx, { clientId: ctx.user.clientId }))
    .where('tickets.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound());

export async function countOpenTickets(ctx) {
  const { count } = await ctx.db
    .selectFrom('ticketTotals')
    .select(total('count').as('count'))
    .where('status', 'in', OPEN_STATUSES)
    .executeTakeFirst();
  return count;
}
