import { sideOf } from '#domain/documents.js';
import { LIMITS } from '#domain/limits.js';
import { merged } from '#domain/merged.js';
import { sumOf } from '#domain/money.js';
import {
  isHeading,
  packageNamesOf,
  priceDocument,
  pricingOptionsOf,
  sumLines,
  taxesOf,
} from '#domain/pricing/index.js';
import { invalid } from '#server/errors.js';

// The pricing options after these changes. A discount of one kind replaces one of the other.
export function optionsAfter(before, changes) {
  const { discountPercent, discountAmount } = changes;
  if (discountPercent && discountAmount) throw invalid({ discountAmount: 'documents:oneDiscount' });
  const replaced = (discountPercent || discountAmount) && { discountPercent: 0, discountAmount: 0 };
  return pricingOptionsOf(merged(before, replaced, changes));
}

// The columns of a document that follow from its priced lines.
export function totalsOf(document, pricedLines) {
  const totals = sumLines(pricedLines);
  const figures = [...pricedLines.flatMap((line) => [line.amount, line.lineTotal]), ...Object.values(totals)];
  if (figures.some((amount) => Math.abs(amount) > LIMITS.amount)) throw invalid({ lines: 'tooLarge' });
  if (totals.total < 0) throw invalid({ lines: 'negativeTotal' });
  return merged(totals, {
    taxExpense: sideOf(document) === 'purchases' ? sumOf(taxesOf(pricedLines), 'unrecoverable') : 0,
  });
}

// Prices what is about to be saved, and refuses what cannot be: { lines, totals }.
export function priceToSave(document, preparedLines) {
  if (preparedLines.every(isHeading)) throw invalid({ lines: 'needsLine' });
  if (packageNamesOf(preparedLines).length > LIMITS.packages) {
    throw invalid({ lines: { key: 'proposals:tooManyPackages', params: { max: LIMITS.packages } } });
  }
  const { lines, discountTotal } = priceDocument(preparedLines, document);
  const totals = totalsOf(document, lines);
  if (document.discountAmount > discountTotal && !lines.some((line) => line.optional)) {
    throw invalid({ discountAmount: 'documents:discountTooLarge' });
  }
  return { lines, totals };
}
