import { BLANK_LINE, hasQuantity, isCarried, isDeduction, priceDocument } from '#domain/pricing/index.js';
import { randomId } from '@/platform/ids';

const TYPED_FIELDS = Object.keys(BLANK_LINE);
const BLANK = { ...BLANK_LINE, qty: 1, unitPrice: undefined };

const typedPart = (line) => Object.fromEntries(TYPED_FIELDS.map((name) => [name, line[name]]));
const pricingOf = (line) => [line.qty, line.unitPrice, line.per, line.discount, line.taxRate, line.taxIds].join();

// Pricing sets these two for a package, and they must not outlast the line's place in it.
export const asTyped = (line) => (line.packageName ? { ...line, optional: false, selected: false } : line);

export const newLine = (details) => ({ ...BLANK, ...details, key: randomId() });

// The grid opens a line by itself, which is dropped if nothing was typed into it.
export const isUnusedSpare = (line) => Boolean(line?.isSpare) && !line.description && line.unitPrice == null;

// A deposit's tax can differ by a cent from its rate, so such a line keeps its saved amounts until it is repriced.
export const savedLine = (line, index) => ({
  ...asTyped(typedPart(line)),
  id: line.id,
  key: line.id ?? `line-${index}`,
  taxes: line.taxes,
  saved: isCarried(line)
    ? { pricing: pricingOf(line), lineTotal: line.lineTotal, amount: line.amount, tax: line.tax, taxes: line.taxes }
    : null,
});

// A rate that could not be read is undefined. It must be refused, not taken for 0.
export const lineInput = (line) => ({
  ...typedPart(line),
  id: line.id,
  expenseId: line.expenseId,
  taxIds: line.taxIds ?? [],
  taxRate: line.taxRate ?? null,
  discount: line.discount ?? null,
});

const computable = (number) => (Math.abs(number) < 1e15 ? number : 0);

// What is half typed counts as 0.
function priceable(line) {
  if (isDeduction(line) || line.saved?.pricing === pricingOf(line)) return { ...line, ...line.saved };
  const [qty, unitPrice, taxRate, discount] = [line.qty, line.unitPrice, line.taxRate, line.discount].map(computable);
  const kind = hasQuantity(line) ? 'item' : line.kind;
  return {
    ...line,
    kind,
    qty,
    unitPrice,
    taxRate: Math.max(taxRate, 0),
    discount,
    taxes: line.taxIds?.length ? line.taxes : undefined,
  };
}

const priceValues = ({ lines, discountPercent, discountAmount, ...options }) =>
  priceDocument(lines.map(priceable), {
    ...options,
    discountPercent: computable(discountPercent),
    discountAmount: computable(discountAmount),
  });

// The header and the totals ask for the same values after each keystroke, so they are priced once.
const answers = new WeakMap();
export function pricedValues(values) {
  if (!answers.has(values)) answers.set(values, priceValues(values));
  return answers.get(values);
}

// A line by itself, as it was typed and with its `lineTotal`.
export function priced(line) {
  const lineTotal =
    line.saved?.pricing === pricingOf(line)
      ? (line.saved.lineTotal ?? line.unitPrice)
      : pricedValues({ lines: [line] }).lines[0].lineTotal;
  return { ...line, lineTotal };
}

const contentOf = (line) => JSON.stringify(TYPED_FIELDS.map((name) => line[name] || null));

// Takes from `lines` one match for each of `others`, and answers the rest.
function less(lines, others) {
  const unmatched = others.map(contentOf);
  return lines.filter((line) => {
    const at = unmatched.indexOf(contentOf(line));
    if (at >= 0) unmatched.splice(at, 1);
    return at < 0;
  });
}

// Applies the other person's removals and additions to my lines. A line that both changed shows in both versions.
const mergeLines = (mine, before, theirs) => [
  ...less(mine, less(before, theirs)),
  ...less(less(theirs, before), less(mine, before)).map((line) => ({ ...line, key: randomId() })),
];

export const LINE_MERGERS = { lines: mergeLines };
