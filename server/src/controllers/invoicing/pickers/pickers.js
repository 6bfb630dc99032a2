import { areaOf } from '#domain/documents.js';
import { page } from '#server/db/queries.js';
import { searchClients } from '../../crm/index.js';
import { searchItems } from '../../inventory/index.js';
import { billingAddressesOf } from '../emailing/recipients.js';

const RECENT_DOCUMENTS = 20;
const RECENT_CHOICES = 6;

// The editor's own lists work without CRM or Inventory, so their routes answer only what a document shows.
export const pickParties = (ctx, input) => page(searchClients(ctx, input).selectAll(), input, ['sortName', 'id']);

// A purchase invoice shows what an item costs.
const withoutHiddenCosts = (ctx, items) =>
  ctx.can('purchases') ? items : items.map(({ cost: _cost, ...item }) => item);

export async function pickItems(ctx, input) {
  const found = await page(searchItems(ctx, input).selectAll(), input, ['sortName', 'id']);
  return { ...found, items: withoutHiddenCosts(ctx, found.items) };
}

export const showLineItem = async (ctx, { id }) => withoutHiddenCosts(ctx, [await ctx.db.find('items', id)])[0];

export async function showParty(ctx, { id }) {
  const party = await ctx.db.find('clients', id);
  return { ...party, billingAddresses: billingAddressesOf(party) };
}

async function firstActive(ctx, table, ids) {
  const wanted = [...new Set(ids.filter(Boolean))].slice(0, 2 * RECENT_CHOICES);
  if (wanted.length === 0) return [];
  const records = await ctx.db.selectFrom(table).selectAll().where('id', 'in', wanted).execute();
  return wanted
    .map((id) => records.find((it) => it.id === id))
    .filter((it) => it && !it.archived)
    .slice(0, RECENT_CHOICES);
}

export async function pickRecent(ctx, { type }) {
  if (!ctx.can(areaOf({ type }))) return { parties: [], items: [] };
  const latest = ctx.db
    .selectFrom('documents')
    .where('type', '=', type)
    .orderBy('issueDate', 'desc')
    .orderBy('id', 'desc')
    .limit(RECENT_DOCUMENTS);
  const documents = await latest.select(['id', 'partyId']).execute();
  const lines = await ctx.db
    .selectFrom('documentLines')
    .select(['documentId', 'itemId'])
    .where('documentId', 'in', latest.select('id'))
    .where('position', '<', RECENT_CHOICES)
    .execute();
  const itemIds = documents.flatMap(({ id }) =>
    lines.filter((line) => line.documentId === id).map((line) => line.itemId),
  );
  return {
    parties: await firstActive(
      ctx,
      'clients',
      documents.map(({ partyId }) => partyId),
    ),
    items: withoutHiddenCosts(ctx, await firstActive(ctx, 'items', itemIds)),
  };
}
