import { LIMITS } from '#domain/limits.js';
import { priceLines, sumLines } from '#domain/totals.js';
import { newId } from '#server/db/scope.js';
import { invalid, notFound } from '#server/errors.js';

export async function itemsOn(ctx, lines) {
  const ids = [...new Set(lines.map((line) => line.itemId).filter(Boolean))];
  if (ids.length === 0) return new Map();
  const items = await ctx.db
    .selectFrom('items')
    .select(['id', 'name', 'kind', 'unit'])
    .where('id', 'in', ids)
    .execute();
  return new Map(items.map((item) => [item.id, item]));
}

export function checkLineItems(lines, items) {
  lines.forEach(({ itemId, qty, description }, index) => {
    const item = items.get(itemId);
    if (itemId && !item) throw notFound(`lines[${index}].itemId`);
    if (!item && !description) throw invalid({ [`lines[${index}].description`]: 'required' });
    if (item?.kind === 'product' && !Number.isInteger(qty)) throw invalid({ [`lines[${index}].qty`]: 'wholeUnits' });
  });
}

// Turns lines as they were typed into priced lines.
export async function prepareLines(ctx, type, typedLines) {
  const items = await itemsOn(ctx, typedLines);
  checkLineItems(typedLines, items);
  const complete = ({
    itemId = null,
    description,
    qty,
    unit,
    unitPrice,
    taxRate = 0,
    discount = 0,
    optional,
    selected,
  }) => {
    const [item, isOptional] = [items.get(itemId), type === 'proposal' && Boolean(optional)];
    const wording = { description: description || item.name, unit: unit ?? item?.unit ?? '' };
    return {
      itemId,
      ...wording,
      qty,
      unitPrice,
      taxRate,
      discount,
      optional: isOptional,
      selected: isOptional && Boolean(selected),
    };
  };
  return priceLines(typedLines.map(complete));
}

export function totalsOf(pricedLines) {
  const totals = sumLines(pricedLines);
  const isTooLarge = (amount) => Math.abs(amount) > LIMITS.amount;
  if (pricedLines.some((line) => isTooLarge(line.amount)) || Object.values(totals).some(isTooLarge)) {
    throw invalid({ lines: 'tooLarge' });
  }
  if (totals.total < 0) throw invalid({ lines: 'negativeTotal' });
  return totals;
}

export async function insertLines(ctx, documentId, pricedLines) {
  const rows = pricedLines.map((line, position) => ({
    sourceLineId: null,
    ...line,
    id: newId(),
    documentId,
    position,
  }));
  await ctx.db.insertMany('documentLines', rows);
  return rows;
}

export async function replaceLines(ctx, documentId, pricedLines) {
  await ctx.db.deleteFrom('documentLines').where('documentId', '=', documentId).execute();
  return insertLines(ctx, documentId, pricedLines);
}
