import { usualDaysToPay } from '../payments/index.js';
import { openPromiseOf, overdueOf, showClient } from '../crm/index.js';
import { owedByCurrency } from '../books/index.js';

// A client with the figures of their card.
export async function showClientCard(ctx, { id }) {
  const client = await showClient(ctx, { id });
  if (!ctx.can('invoices')) return client;
  return {
    ...client,
    balances: await owedByCurrency(ctx, client),
    overdue: await overdueOf(ctx, id),
    usualDaysToPay: (await usualDaysToPay(ctx, id).executeTakeFirst())?.usualDays ?? null,
    promise: await openPromiseOf(ctx, id),
  };
}
