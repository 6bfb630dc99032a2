import { matching, page } from '#server/db/queries.js';
import { presentClient } from './present.js';

export function searchClients(ctx, { q, kind, archived = false }) {
  const query = matching(ctx.db.selectFrom('clients').where('archived', '=', archived), q);
  return kind ? query.where('kind', 'in', [kind, 'both']) : query;
}

export async function listClients(ctx, input) {
  const { items, nextCursor } = await page(searchClients(ctx, input).selectAll(), input, ['sortName', 'id']);
  return { items: items.map((client) => presentClient(ctx, client)), nextCursor };
}

export const showClient = async (ctx, { id }) => presentClient(ctx, await ctx.db.find('clients', id));
