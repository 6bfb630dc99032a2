import { removeOrArchive } from '../../workspace/index.js';
import { presentClient } from './present.js';
import { searchColumnsOf } from './searchColumns.js';

export async function createClient(ctx, input) {
  const client = await ctx.db.create('clients', { ...input, ...searchColumnsOf(input) });
  ctx.audit('create', 'client', client);
  return presentClient(ctx, client);
}

export async function updateClient(ctx, changes) {
  const before = await ctx.db.find('clients', changes.id);
  const client = await ctx.db.update('clients', before, { ...changes, ...searchColumnsOf({ ...before, ...changes }) });
  ctx.audit('edit', 'client', client, { before });
  return presentClient(ctx, client);
}

export const deleteClient = (ctx, { id }) => removeOrArchive(ctx, 'clients', 'client', id);

// Accounting keeps these figures: revenue, balance, credit, payable and supplierCredit.
export const addToClientTotals = (ctx, id, amounts) => ctx.db.increment('clients', id, amounts);
