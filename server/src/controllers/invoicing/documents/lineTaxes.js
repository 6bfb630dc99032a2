import { sql } from 'kysely';
import { copyOfTax, isHeading, recoversTax, taxChoiceFor, unnamedTax } from '#domain/pricing/index.js';
import { notFound } from '#server/errors.js';
import { savedTaxes } from '../../workspace/index.js';

const hasBareRate = (line) => line.taxRate !== undefined && !line.taxIds?.length;

// Answers a function from a typed line and its index to copies of its taxes.
// A tax that was deleted since stays usable on a draft whose `savedLines` have it.
export async function taxFinder(ctx, lines, { party, items, savedLines = [] } = {}) {
  const saved = lines.every(hasBareRate) ? [] : await savedTaxes(ctx);
  const known = new Map([...savedLines.flatMap((line) => line.taxes), ...saved].map((tax) => [tax.id, tax]));
  const defaultTaxIds = saved.filter((tax) => tax.isDefault).map((tax) => tax.id);
  return (line, index) => {
    if (isHeading(line)) return [];
    const { taxIds, taxRate } = taxChoiceFor(line, { party, item: items?.get(line.itemId), defaultTaxIds });
    if (!taxIds) return [unnamedTax(taxRate, recoversTax(ctx.workspace))];
    return taxIds.map((id, at) => {
      if (!known.has(id)) throw notFound(`lines[${index}].taxIds[${at}]`);
      return copyOfTax(known.get(id));
    });
  };
}

// A copy is a new document, so its bare rates are recoverable as the workspace now stands.
export function withTodaysRecovery(ctx, line) {
  const recoverable = recoversTax(ctx.workspace);
  return { ...line, taxes: line.taxes.map((tax) => (tax.id ? tax : { ...tax, recoverable })) };
}

export const namingTax = (ctx, table, id) =>
  ctx.db.selectFrom(table).where(sql`cast("taxIds" as text)`, 'like', `%${id}%`);
