import { sql } from 'kysely';
import { addSeconds } from '#domain/dates.js';
import { exists, filtered, isText, matching, total } from '#server/db/queries.js';
import { alphabetical, ascending, descending, tablePage } from '#server/db/sorting.js';
import { nameOfUser } from '../colleagues.js';
import { presentClient, presentClients } from './present.js';
import { clientSearchOf } from './searchColumns.js';
import { taggedWith } from './tags.js';

const SUMMARY_COLUMNS =
  'id workspaceId name sortName kind company email phone tags archived balance lastContactAt'.split(' ');

export const CLIENT_TABLE = {
  indexed: {
    name: ascending('sortName', 'id'),
    balance: descending('balance', 'id'),
    lastContact: descending('lastContactAt', 'id'),
  },
  sorted: { email: alphabetical('email') },
  sums: { balance: (ctx) => (ctx.can('invoices') ? total('balance') : sql`null`) },
};

// With `archived` null, it covers both.
export function searchClients(ctx, { q, kind, archived = false }) {
  const query = matching(filtered(ctx.db.selectFrom('clients'), { archived }), clientSearchOf(q));
  return kind ? query.where('kind', 'in', [kind, 'both']) : query;
}

// The whole value must match. The search index finds the few rows to compare.
function identifiedBy(query, { name, company, email }) {
  return Object.entries({ name, company, email })
    .filter(([, value]) => value)
    .reduce((it, [column, value]) => matching(it, value).where(isText(column, value)), query);
}

// Archiving a client does not hide their debt. Such clients are rare, and without any the list keeps to its index.
async function archivedFilterOf(ctx, { archived, owing }) {
  if (archived !== undefined || !owing) return archived;
  return (await exists(searchClients(ctx, { archived: true }).where('balance', '>', 0))) ? null : false;
}

async function pageOfClients(ctx, input, select) {
  const { tags, tag = tags, ownerId, owing, quietDays, sort } = input;
  // Who owes, and in what order, tells as much as the amounts would.
  if (owing || sort === 'balance') ctx.demand('invoices', 'view');
  const archived = await archivedFilterOf(ctx, input);
  let query = identifiedBy(filtered(searchClients(ctx, { ...input, archived }), { ownerId }), input);
  if (tag) query = taggedWith(query, tag);
  if (quietDays) query = query.where('lastContactAt', '<', addSeconds(ctx.now, -quietDays * 86_400));
  if (owing) query = query.where('balance', '>', 0);
  const found = await tablePage(ctx, select(query), input, CLIENT_TABLE);
  return { ...found, items: presentClients(ctx, found.items) };
}

export const listClients = (ctx, input) => pageOfClients(ctx, input, (query) => query.select(SUMMARY_COLUMNS));

export const listClientsInFull = (ctx, input) => pageOfClients(ctx, input, (query) => query.selectAll());

export async function showClient(ctx, { id }) {
  const client = await ctx.db.find('clients', id);
  return presentClient(ctx, { ...client, ownerName: await nameOfUser(ctx, client.ownerId) });
}
