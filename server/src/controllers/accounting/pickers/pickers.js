import { page } from '#server/db/queries.js';
import { searchClients } from '../../crm/index.js';
import { searchItems } from '../../inventory/index.js';

// The editor's own lists work without CRM or Inventory, so their routes answer only what a document shows.
export const pickParties = (ctx, input) => page(searchClients(ctx, input).selectAll(), input, ['sortName', 'id']);

export async function pickItems(ctx, input) {
  const found = await page(searchItems(ctx, input).selectAll(), input, ['sortName', 'id']);
  // A purchase invoice shows what an item costs.
  return ctx.can('purchases') ? found : { ...found, items: found.items.map(({ cost: _cost, ...item }) => item) };
}

export const showParty = (ctx, { id }) => ctx.db.find('clients', id);
