import { LIMITS } from '#domain/limits.js';
import { countOf } from '#server/db/queries.js';
import { conflict } from '#server/errors.js';

// Lines and items copy the percentage, so changing or deleting a saved rate alters neither.
export async function listTaxRates(ctx) {
  const items = await ctx.db.selectFrom('taxRates').selectAll().orderBy('rate', 'desc').orderBy('id').execute();
  return { items, nextCursor: null };
}

async function keepOneDefault(ctx, { id, isDefault }) {
  if (!isDefault) return;
  const others = await ctx.db
    .selectFrom('taxRates')
    .selectAll()
    .where('isDefault', '=', true)
    .where('id', '<>', id)
    .execute();
  for (const other of others) await ctx.db.update('taxRates', other, { isDefault: false });
}

export async function createTaxRate(ctx, input) {
  if ((await countOf(ctx.db.selectFrom('taxRates'))) >= LIMITS.taxRates) {
    throw conflict('validation:tooMany', { max: LIMITS.taxRates });
  }
  const taxRate = await ctx.db.create('taxRates', input);
  await keepOneDefault(ctx, taxRate);
  ctx.audit('create', 'taxRate', taxRate);
  return taxRate;
}

export async function updateTaxRate(ctx, changes) {
  const before = await ctx.db.find('taxRates', changes.id);
  const taxRate = await ctx.db.update('taxRates', before, changes);
  await keepOneDefault(ctx, taxRate);
  ctx.audit('edit', 'taxRate', taxRate, { before });
  return taxRate;
}

export async function deleteTaxRate(ctx, { id }) {
  const taxRate = await ctx.db.find('taxRates', id);
  await ctx.db.remove('taxRates', id);
  ctx.audit('delete', 'taxRate', taxRate);
}
