import { LIMITS } from '#domain/limits.js';
import { recoversTax, usualCategoryOf } from '#domain/pricing/index.js';
import { countOf, exists } from '#server/db/queries.js';
import { conflict, invalid } from '#server/errors.js';
import { checkTaxIds, savedTaxes } from '../../workspace/index.js';
import { namingTax } from '../documents/lineTaxes.js';
import { repriceSchedulesWith } from '../recurring/save.js';

// Documents keep their own copy of a tax, so changing or deleting a saved one alters none of them.
export async function listTaxRates(ctx) {
  return { items: (await savedTaxes(ctx)).sort((a, b) => b.rate - a.rate), nextCursor: null };
}

// `standard` and `zero` follow the rate. Every other category is a reason for charging nothing.
function categoryOf(changes, before = {}) {
  const { rate, category = 'standard' } = { ...before, ...changes };
  const followsRate = category === 'standard' || (category === 'zero' && before.category === 'zero');
  if (followsRate) return usualCategoryOf(rate);
  if (rate > 0) throw invalid({ rate: 'documents:tax.categoryHasNoRate' });
  return category;
}

async function makeDefaults(ctx, ids) {
  for (const before of await savedTaxes(ctx)) {
    const isDefault = ids.includes(before.id);
    if (isDefault === before.isDefault) continue;
    ctx.audit('edit', 'taxRate', await ctx.db.update('taxRates', before, { isDefault }), { before });
  }
}

// Several taxes that apply together, such as GST and QST. Marking one as `isDefault` makes it the only one.
export async function setDefaultTaxes(ctx, input) {
  await checkTaxIds(ctx, input);
  await makeDefaults(ctx, input.taxIds);
  return listTaxRates(ctx);
}

export async function createTaxRate(ctx, input) {
  if ((await countOf(ctx.db.selectFrom('taxRates'))) >= LIMITS.taxRates) {
    throw conflict('validation:tooMany', { max: LIMITS.taxRates });
  }
  const recoverable = input.recoverable ?? recoversTax(ctx.workspace);
  const taxRate = await ctx.db.create('taxRates', { ...input, recoverable, category: categoryOf(input) });
  ctx.audit('create', 'taxRate', taxRate);
  if (taxRate.isDefault) await makeDefaults(ctx, [taxRate.id]);
  return taxRate;
}

export async function updateTaxRate(ctx, changes) {
  const before = await ctx.db.find('taxRates', changes.id);
  const taxRate = await ctx.db.update('taxRates', before, { ...changes, category: categoryOf(changes, before) });
  ctx.audit('edit', 'taxRate', taxRate, { before });
  if (taxRate.isDefault && !before.isDefault) await makeDefaults(ctx, [taxRate.id]);
  if (taxRate.rate !== before.rate) await repriceSchedulesWith(ctx, taxRate.id);
  return taxRate;
}

export async function tableUsingTax(ctx, id) {
  for (const table of ['clients', 'items', 'recurringLines']) if (await exists(namingTax(ctx, table, id))) return table;
  return null;
}

export async function deleteTaxRate(ctx, { id }) {
  const taxRate = await ctx.db.find('taxRates', id);
  const table = await tableUsingTax(ctx, id);
  if (table) throw conflict(`documents:tax.${table}.taxInUse`, taxRate);
  await ctx.db.remove('taxRates', id);
  ctx.audit('delete', 'taxRate', taxRate);
}
