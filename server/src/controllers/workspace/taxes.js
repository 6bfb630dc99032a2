import { notFound } from '#server/errors.js';

export const savedTaxes = (ctx) => ctx.db.selectFrom('taxRates').selectAll().orderBy('id').execute();

// For a record that names saved taxes, such as a client or an item.
export async function checkTaxIds(ctx, { taxIds }) {
  for (const [at, id] of (taxIds ?? []).entries()) {
    if (!(await ctx.db.get('taxRates', id))) throw notFound(`taxIds[${at}]`);
  }
}
