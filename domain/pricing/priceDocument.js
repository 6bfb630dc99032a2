import { sideOf } from '../documents.js';
import { merged } from '../merged.js';
import { percentOf } from '../money.js';
import { isCarried, isCounted, isHeading } from './line.js';
import { withOnePackage } from './packages.js';
import { lineTotalOf, shareOut, taxing } from './rounding.js';
import { summaryOf } from './sums.js';
import { rateOf, unnamedTax } from './taxes.js';

const USUAL_OPTIONS = { pricesIncludeTax: false, taxRounding: 'line', discountPercent: 0, discountAmount: 0 };

// How a document is priced. A copy, a conversion and a schedule pass these on.
export const pricingOptionsOf = (document) =>
  Object.fromEntries(Object.entries(USUAL_OPTIONS).map(([name, usual]) => [name, document[name] ?? usual]));

// The workspace's way with prices is for what it sells. A supplier's bill is typed as it is printed.
export const usualPricing = ({ taxRounding, pricesIncludeTax }, document) => ({
  taxRounding,
  pricesIncludeTax: sideOf(document) === 'sales' && pricesIncludeTax,
});

const NO_FIGURES = { lineTotal: 0, discountShare: 0, amount: 0, tax: 0, taxes: [] };

// An amount never takes off more than there is, as when a client leaves out a proposal's optional lines.
function discountShares(weights, { discountPercent, discountAmount }) {
  const all = weights.reduce((sum, weight) => sum + weight, 0);
  const discount = discountPercent ? percentOf(all, discountPercent) : Math.min(discountAmount, Math.max(all, 0));
  return shareOut(discount, weights);
}

function carriedFigures({ kind, amount, tax, discountShare = 0 }, { pricesIncludeTax }) {
  const lineTotal = amount + (pricesIncludeTax ? tax : 0) + discountShare;
  return { lineTotal, discountShare, ...((kind === 'deposit' || kind === 'deduction') && { unitPrice: lineTotal }) };
}

// The one pricing function: answers { lines, taxes, discountTotal, subtotal, taxTotal, total }.
// A line brings its `taxes`, or else a bare `taxRate`. `document` is anything that has the options above.
export function priceDocument(givenLines, document = {}) {
  const typedLines = withOnePackage(givenLines);
  const options = pricingOptionsOf(document);
  const lineTotals = typedLines.map((line) => (isCarried(line) || isHeading(line) ? 0 : lineTotalOf(line)));
  const weights = typedLines.map((line, at) => (isCounted(line) ? lineTotals[at] : 0));
  const shares = discountShares(weights, options);
  const [taxInTotal, taxAlone] = [taxing(options), taxing({ ...options, taxRounding: 'line' })];

  function figuresOf(line, at) {
    if (isHeading(line)) return NO_FIGURES;
    if (isCarried(line)) return carriedFigures(line, options);
    const taxes = line.taxes ?? [unnamedTax(line.taxRate ?? 0)];
    const taxed = (isCounted(line) ? taxInTotal : taxAlone)(lineTotals[at] - shares[at], taxes);
    return { lineTotal: lineTotals[at], discountShare: shares[at], ...taxed };
  }

  const lines = typedLines.map((typed, at) => {
    const line = merged(typed, figuresOf(typed, at));
    return Object.assign(line, { taxRate: rateOf(line.taxes), taxIds: line.taxes.flatMap(({ id }) => id ?? []) });
  });
  return { lines, ...summaryOf(lines) };
}
