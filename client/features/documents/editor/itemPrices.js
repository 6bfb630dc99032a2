import { priceDocument } from '#domain/pricing/index.js';

// An item's price as a line's. Where only one of the two includes tax it is converted, and `listed` remembers from what.
export function linePriceOf({ price, pricesIncludeTax = false }, document, { itemRate, lineRate }) {
  if (pricesIncludeTax === Boolean(document.pricesIncludeTax) || !price) return { unitPrice: price };
  const one = { qty: 1, unitPrice: price, taxRate: (pricesIncludeTax ? itemRate : lineRate) ?? 0 };
  const unitPrice = priceDocument([one], { pricesIncludeTax })[pricesIncludeTax ? 'subtotal' : 'total'];
  return { unitPrice, listed: { price, converted: unitPrice } };
}

// When the document changes over to the item's way with tax, a converted price becomes the item's own again.
export const withListedPrice = (line) =>
  line.listed && line.listed.converted === line.unitPrice
    ? { ...line, unitPrice: line.listed.price, listed: null }
    : line;
