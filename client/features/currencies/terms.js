import { fromBase } from '#domain/exchange.js';
import { fromMajorText, toMajorText } from '#domain/money.js';

// The values that a form starts with for this currency. A firm that has only its own gets none.
export function termsIn(currency, workspace) {
  if (!currency) return {};
  return { currency, exchangeRate: currency === workspace.currency ? 1 : workspace.exchangeRates?.[currency] };
}

// A line's price from one in the workspace's currency. `ownPrice` remembers that, so the line can follow the rate.
export function convertedPrice(price, { currency, exchangeRate }, base) {
  const isOwn = !currency || currency === base || !price;
  const unitPrice = isOwn ? price : exchangeRate > 0 ? fromBase(price, { currency, exchangeRate }, base) : undefined;
  return { unitPrice, ownPrice: { price, converted: unitPrice } };
}

export const sameFigure = (amount, from, to) => amount && fromMajorText(toMajorText(amount, from), to);

// A converted price follows the new terms. One that was typed keeps its figure.
export function withTerms(line, before, terms, base) {
  const { ownPrice, unitPrice } = line;
  if (ownPrice && ownPrice.converted === unitPrice) return { ...line, ...convertedPrice(ownPrice.price, terms, base) };
  const kept = sameFigure(unitPrice, before, terms.currency);
  return kept === unitPrice ? line : { ...line, unitPrice: kept };
}
