import { endOfMonth, startOfMonth } from '#domain/dates.js';
import { countOf } from '#server/db/queries.js';
import { figuresBetween } from '../books/index.js';
import { countOpenTickets } from '../helpdesk/index.js';
import { searchItems } from '../inventory/index.js';

const thisMonth = ({ today }) => ({ from: startOfMonth(today), to: endOfMonth(today) });

// A figure is null for a role that may not view the data behind it.
export async function showDashboard(ctx) {
  return {
    revenueThisMonth: ctx.can('invoices') ? (await figuresBetween(ctx, thisMonth(ctx), ['revenue'])).revenue : null,
    unpaidTotal: ctx.can('invoices') ? (await figuresBetween(ctx, {}, ['unpaid'])).unpaid : null,
    lowStockCount: ctx.can('inventory') ? await countOf(searchItems(ctx, { lowStock: true })) : null,
    openTickets: ctx.can('helpdesk') ? await countOpenTickets(ctx) : null,
  };
}
