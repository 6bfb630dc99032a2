import { priceLine } from '#domain/totals.js';
import { randomId } from '@/platform/ids';

const TYPED_FIELDS = [
  'itemId',
  'description',
  'qty',
  'unit',
  'unitPrice',
  'taxRate',
  'discount',
  'optional',
  'selected',
  'sourceLineId',
];
const BLANK = { itemId: null, description: '', qty: 1, unit: '', taxRate: 0, discount: 0 };

const typedPart = (line) => Object.fromEntries(TYPED_FIELDS.map((name) => [name, line[name]]));
const pricingOf = ({ qty, unitPrice, taxRate, discount }) => [qty, unitPrice, taxRate, discount].join();

export const newLine = (details) => ({ ...BLANK, ...details, key: randomId() });

// A deposit's tax can differ by a cent from its rate, so a saved line keeps its saved amounts until it is repriced.
export const savedLine = (line, index) => ({
  ...typedPart(line),
  key: line.id ?? `line-${index}`,
  saved: line.id ? { pricing: pricingOf(line), amount: line.amount, tax: line.tax } : null,
});

// A rate that could not be read is undefined. It must be refused, not taken for 0.
export const lineInput = (line) => ({
  ...typedPart(line),
  taxRate: line.taxRate ?? null,
  discount: line.discount ?? null,
});

function amountsOf(line) {
  const { qty = 0, unitPrice = 0, taxRate, discount, saved } = line;
  if (saved?.pricing === pricingOf(line)) return { amount: saved.amount, tax: saved.tax };
  const isComputable = [qty, unitPrice, taxRate ?? 0, discount ?? 0].every((number) => Math.abs(number) < 1e15);
  return isComputable ? priceLine({ qty, unitPrice, taxRate, discount }) : { amount: 0, tax: 0 };
}

// A keystroke changes one line, so only that one is priced and drawn again.
const pricedLines = new WeakMap();
export function priced(line) {
  if (!pricedLines.has(line)) pricedLines.set(line, { ...line, taxRate: line.taxRate ?? 0, ...amountsOf(line) });
  return pricedLines.get(line);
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
