import { merged } from '#domain/merged.js';
import { BLANK_LINE, isHeading, typedPartOf } from '#domain/pricing/index.js';
import { keepsStock } from '#domain/stock.js';
import { newId } from '#server/db/scope.js';
import { invalid, notFound } from '#server/errors.js';
import { taxFinder } from './lineTaxes.js';

const ITEM_COLUMNS = ['id', 'name', 'kind', 'counted', 'countedSince', 'unit', 'taxRate', 'taxIds'];

export async function itemsOn(ctx, lines) {
  const ids = [...new Set(lines.map((line) => line.itemId).filter(Boolean))];
  if (ids.length === 0) return new Map();
  const items = await ctx.db.getMany('items', ids, ITEM_COLUMNS);
  return new Map(items.map((item) => [item.id, item]));
}

export function checkLineItems(lines, items) {
  lines.forEach(({ itemId, qty, description }, index) => {
    const item = items.get(itemId);
    if (itemId && !item) throw notFound(`lines[${index}].itemId`);
    if (!item && !description) throw invalid({ [`lines[${index}].description`]: 'required' });
    if (item && keepsStock(item) && !Number.isInteger(qty)) throw invalid({ [`lines[${index}].qty`]: 'wholeUnits' });
  });
}

const headingOf = ({ id, kind, description }) => ({ ...BLANK_LINE, id, kind, description });

const PRICING = ['qty', 'unitPrice', 'per', 'discount'];
const pricingOf = (line) => JSON.stringify([PRICING.map((it) => line[it]), line.taxes.map((it) => [it.id, it.rate])]);

// A line whose price was left alone keeps the figures that it carried.
export function keepingFigures(line, carriedLines) {
  const same = carriedLines.find((it) => pricingOf(it) === pricingOf(line));
  return same ? { ...line, kind: same.kind, amount: same.amount, tax: same.tax, taxes: same.taxes } : line;
}

// Turns lines as they were typed into lines that are ready to be priced. One that names a saved line keeps its id.
export async function prepareLines(ctx, { type, party, savedLines = [] }, typedLines) {
  const credit = typedLines.findIndex(({ kind }) => kind === 'credit');
  if (credit >= 0) throw invalid({ [`lines[${credit}].kind`]: 'choice' });
  const lines = typedLines.map((line) => (isHeading(line) ? headingOf(line) : merged(line, { kind: 'item' })));
  const items = await itemsOn(ctx, lines);
  checkLineItems(lines, items);
  const taxesFor = await taxFinder(ctx, lines, { party, items, savedLines });
  const freeIds = new Set(savedLines.map(({ id }) => id));
  const stated = new Map(savedLines.filter(({ kind }) => kind === 'stated').map((line) => [line.id, [line]]));
  return lines.map((line, index) => {
    const [item, optional] = [
      items.get(line.itemId),
      type === 'proposal' && Boolean(line.optional || line.packageName),
    ];
    const prepared = merged(typedPartOf(line), {
      id: freeIds.delete(line.id) ? line.id : undefined,
      description: line.description || item.name,
      unit: line.unit ?? item?.unit ?? '',
      optional,
      selected: optional && Boolean(line.selected),
      packageName: (type === 'proposal' && line.packageName) || '',
      sourceLineId: null,
      taxes: taxesFor(line, index),
    });
    return keepingFigures(prepared, stated.get(prepared.id) ?? []);
  });
}

async function storeLines(ctx, documentId, pricedLines, idOf) {
  // What a copied line was worth in the books belongs to its original.
  const rows = pricedLines.map(({ baseAmount: _amount, baseTax: _tax, baseTaxes: _taxes, ...line }, position) =>
    merged(line, { id: idOf(line), documentId, position }),
  );
  await ctx.db.insertMany('documentLines', rows);
  return rows;
}

// Lines that were copied from another document get ids of their own.
export const insertLines = (ctx, documentId, pricedLines) => storeLines(ctx, documentId, pricedLines, () => newId());

export async function replaceLines(ctx, documentId, pricedLines) {
  await ctx.db.deleteFrom('documentLines').where('documentId', '=', documentId).execute();
  return storeLines(ctx, documentId, pricedLines, (line) => line.id ?? newId());
}
