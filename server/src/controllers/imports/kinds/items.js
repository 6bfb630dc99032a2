import { LIMITS } from '#domain/limits.js';
import { usualCategoryOf } from '#domain/pricing/index.js';
import { integer } from '#domain/schemas/fields.js';
import { itemSchema } from '#domain/schemas/inventory.js';
import { keepsStock } from '#domain/stock.js';
import { fold } from '#domain/text.js';
import { holdsOnly } from '#server/formats/sheets/headings.js';
import { parseNumber } from '#server/formats/sheets/numbers.js';
import { bad, shorten, skip } from '#server/formats/sheets/row.js';
import { isYes } from '../vocabulary/clients.js';
import { isOnlyVariant, isOpenPrice, ITEM_WORDS, itemKindOf } from '../vocabulary/items.js';
import { rateNamed } from '#server/formats/sheets/taxWords.js';
import { joined } from './reachable.js';

const rowSchema = itemSchema.shape({ stock: integer(-LIMITS.quantity, LIMITS.quantity) });

// Some tools name their rates: "20% (VAT on Income)", "Exempt". No rate at all means the workspace's usual one.
function taxRateIn(row) {
  const text = row.text('taxRate');
  if (text && !/\p{L}/u.test(text)) return row.percent('taxRate');
  const rate = /(\d{1,3}(?:[.,]\d{1,4})?) ?%/.exec(text)?.[1];
  if (rate) return Number(rate.replace(',', '.'));
  const names = [text, ...row.all('taxNames'), ...row.all('taxable')].filter(Boolean);
  const nameMeaning = (meaning) => names.find((it) => rateNamed(it) === meaning);
  if (nameMeaning('zero')) return 0;
  if (nameMeaning('reduced')) throw bad('rateNotGiven', { value: shorten(nameMeaning('reduced')) });
  if (nameMeaning(undefined)) row.notice('usualRate', { value: shorten(nameMeaning(undefined)) });
  return undefined;
}

// The workspace's own taxes, by their names ("GST + QST") or by a rate that only one of them has.
function taxesIn(row) {
  const { taxes = [] } = row.file;
  const named = (row.text('taxNames') || row.text('taxRate'))
    .split(/ ?\+ ?/)
    .map((name) => taxes.find((it) => fold(it.name) === fold(name)));
  if (named.every(Boolean)) return { taxRate: null, taxIds: named.map(({ id }) => id) };
  const taxRate = taxRateIn(row) ?? null;
  const atRate = taxes.filter(({ rate, category }) => rate === taxRate && category === usualCategoryOf(rate));
  return { taxRate, taxIds: atRate.length === 1 ? [atRate[0].id] : [] };
}

// A price that says nothing of tax is read as one typed in the item's form.
function includesTax(row) {
  const [[price], ticked] = [row.columnsOf('price'), row.text('includesTax')];
  if (price?.tax) return price.tax === 'with';
  return ticked ? Boolean(isYes(ticked)) : Boolean(row.file.pricesIncludeTax);
}

function itemIn(row, name, kind) {
  const price = isOpenPrice(row.text('price')) ? undefined : row.money('price');
  if (price === undefined) row.notice('noPrice', { name });
  const counted = !row.text('counted') || Boolean(isYes(row.text('counted')));
  const isReordered = counted && (kind === 'product' || row.file.isOurs);
  return row.checked(rowSchema, {
    sku: row.text('sku'),
    name,
    kind,
    price: price ?? 0,
    // An average cost has more decimals than the currency.
    cost: row.money('cost', { rounds: true }) ?? 0,
    unit: row.text('unit'),
    ...taxesIn(row),
    pricesIncludeTax: includesTax(row),
    counted,
    reorderLevel: (isReordered && row.count('reorderLevel')) || 0,
    stock: (keepsStock({ kind, counted }) && row.count('stock')) || 0,
    archived: Boolean(isYes(row.text('archived'))),
  });
}

const roughly = (value) => parseNumber(value, 'point').value?.toNumber();

// A bare "VAT" may as well head ticks, or the tax on each price, which rises with it.
function holdsRates(column, prices = []) {
  if (/rate|percent|taux|tipo|satz|art|sales/.test(column.key) || holdsOnly(column, /%|^0$/)) return true;
  if (holdsOnly(column, /^[01]$|\p{Sc}/u)) return false;
  const figures = column.values.map(roughly);
  const shares = figures.map((figure, at) => (figure / (roughly(prices[at]) ?? 1)).toFixed(2));
  return new Set(figures).size <= Math.max(2, new Set(shares).size);
}

export const items = {
  ...ITEM_WORDS,

  reconsider(columns) {
    const prices = columns.find(({ field }) => field === 'price')?.values;
    for (const column of columns) {
      const isYesOrNo = column.heading.endsWith('?') || column.values.every((it) => !/\d/.test(it));
      if (column.field === 'stock' && isYesOrNo) column.field = undefined;
      if (column.field === 'taxRate' && !holdsRates(column, prices)) column.field = undefined;
    }
    // Beside a price, Odoo's "Standard price" is the cost. Invoice Ninja once called the price "Cost".
    const keys = columns.map(({ key }) => key).join();
    const isPrice = ({ key }) => key === 'standardprice' || (key === 'cost' && /product(key)?,notes,cost/.test(keys));
    if (!prices) for (const it of columns.filter(isPrice)) it.field = 'price';
    const hasName = columns.some(({ field }) => field === 'name');
    const description = columns.find(({ field }) => field === 'description');
    if (description && !hasName) description.field = 'name';
  },

  needs: () => [['name', 'description']],

  readerFor() {
    const [titles, seen] = [new Map(), new Map()];

    // A shop's export names a product once, and then gives its variants and pictures a row each.
    function nameIn(row) {
      const [handle, own] = [row.text('handle'), row.line('name') || row.text('description').split('\n')[0]];
      if (handle && own) titles.set(handle, own);
      const title = own || titles.get(handle);
      const variant = row.all('variant').filter((it) => !isOnlyVariant(it));
      return title ? joined([title, variant.join(' / ')], ' – ') : '';
    }
    const isPicture = (row) => row.text('handle') && ['name', 'variant', 'sku', 'price'].every((it) => !row.text(it));

    return {
      group: (rows) => rows.filter((row) => !isPicture(row)).map((row) => [row]),
      read(row) {
        const [name, kinds] = [nameIn(row), row.all('kind').map(itemKindOf)];
        if (kinds.includes('family') && !row.text('price')) throw skip('family', { name });
        const values = itemIn(row, name, kinds.includes('service') ? 'service' : 'product');
        const key = values.sku ? fold(values.sku) : [fold(name), values.price, values.cost, values.stock].join('\n');
        const earlier = seen.get(key);
        if (earlier?.name === fold(name)) throw skip('repeated', { name, earlier: earlier.row });
        if (earlier) throw bad('skuRepeated', { sku: values.sku, earlier: earlier.row });
        seen.set(key, { name: fold(name), row: row.number });
        return { values };
      },
    };
  },
};
