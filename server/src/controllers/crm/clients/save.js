import { settlePortalOf } from '../../accounts/index.js';
import { checkTaxIds, removeOrArchive } from '../../workspace/index.js';
import { checkColleague } from '../colleagues.js';
import { checkCustomValues } from './customFields.js';
import { warnOfLookalike } from './lookalikes.js';
import { presentClient } from './present.js';
import { searchColumnsOf } from './searchColumns.js';
import { distinctTags } from './tags.js';

const IDENTIFYING_FIELDS = ['name', 'company', 'email', 'phone'];

export function clientColumnsOf(changes, before) {
  const tidy = changes.tags ? { ...changes, tags: distinctTags(changes.tags) } : changes;
  return { ...tidy, ...searchColumnsOf({ ...before, ...tidy }) };
}

export async function createClient(ctx, input) {
  await checkColleague(ctx, input, 'ownerId');
  await checkTaxIds(ctx, input);
  checkCustomValues(ctx, input);
  const client = await ctx.db.create('clients', clientColumnsOf(input));
  ctx.audit('create', 'client', client);
  await ctx.publish('client.created', client);
  // The warning names another client, whom a role that only creates may not see.
  if (['crm', 'invoices', 'proposals', 'purchases'].some((area) => ctx.can(area))) await warnOfLookalike(ctx, client);
  return presentClient(ctx, client);
}

export async function updateClient(ctx, changes) {
  const before = await ctx.db.find('clients', changes.id);
  await checkColleague(ctx, changes, 'ownerId', before);
  await checkTaxIds(ctx, changes);
  checkCustomValues(ctx, changes);
  const client = await ctx.db.update('clients', before, clientColumnsOf(changes, before));
  ctx.audit('edit', 'client', client, { before });
  await settlePortalOf(ctx, client);
  if (IDENTIFYING_FIELDS.some((field) => client[field] !== before[field])) await warnOfLookalike(ctx, client);
  return presentClient(ctx, client);
}

export async function deleteClient(ctx, { id }) {
  await removeOrArchive(ctx, 'clients', 'client', id);
  const archived = await ctx.db.get('clients', id);
  if (archived) await settlePortalOf(ctx, archived);
}

export const CLIENT_TOTALS = ['revenue', 'balance', 'credit', 'payable', 'supplierCredit'];

// Accounting keeps these figures.
export const addToClientTotals = (ctx, id, amounts) => ctx.db.increment('clients', id, amounts);
