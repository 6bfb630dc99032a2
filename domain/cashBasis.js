import { groupBy } from './groupBy.js';
import { merged } from './merged.js';
import { sumOf } from './money.js';
import { shareOut, taxesOf } from './pricing/index.js';

// The cash basis: what each ledger entry counts of its invoice's net and of each tax.
// A `split` is an amount divided by tax, as a Map from a tax's key to its row.
export const TAX_IDENTITY = ['taxId', 'taxRate', 'category', 'name'];
export const TAX_SUMS = ['base', 'net', 'tax', 'expensed'];

// These add up to the money. `base` repeats the net under a line's further taxes.
const PARTS = ['net', 'tax', 'expensed'];
const NOTHING = new Map();

export function splitOf(side, lines) {
  const rows = taxesOf(lines).map(({ key, id, name, rate, category, base, net, amount, unrecoverable }) => {
    const expensed = side === 'purchases' ? unrecoverable : 0;
    return [key, { taxId: id ?? '', taxRate: rate, category, name, base, net, tax: amount - expensed, expensed }];
  });
  return new Map(rows.sort(([a], [b]) => (a < b ? -1 : 1)));
}

const partsOf = (split) => [...split.values()].flatMap((row) => PARTS.map((part) => row[part]));

function totalOf(split) {
  let total = 0;
  for (const row of split.values()) for (const part of PARTS) total += row[part];
  return total;
}

// Spelled out, as V8 is several times slower over rows that were copied by spreading.
const withSums = ({ taxId, taxRate, category, name }, { base, net, tax, expensed }) => ({
  taxId,
  taxRate,
  category,
  name,
  base,
  net,
  tax,
  expensed,
});

function plus(split, other, times = 1) {
  const sum = new Map(split);
  for (const [key, row] of other) {
    const before = split.get(key);
    const after = withSums(before ?? row, row);
    for (const name of TAX_SUMS) after[name] = (before?.[name] ?? 0) + times * row[name];
    sum.set(key, after);
  }
  return sum;
}

const minus = (split, other) => plus(split, other, -1);

// `amount` in the proportions of `split`, to the cent.
function portionOf(split, amount) {
  if (amount === 0) return NOTHING;
  if (amount === totalOf(split)) return split;
  const shares = shareOut(amount, partsOf(split));
  const rows = [...split.values()].map((row) => withSums(row, row));
  for (const row of rows) for (const part of PARTS) row[part] = shares.shift();
  const [netShare, wholeNet] = [sumOf(rows, 'net'), sumOf([...split.values()], 'net')];
  return new Map(
    [...split].map(([key, { base, net }], at) => {
      const [repeated] = shareOut(base - net, [netShare, wholeNet - netShare]);
      rows[at].base = rows[at].net + repeated;
      return [key, rows[at]];
    }),
  );
}

function isWithin(split, limit) {
  const isBetween = (value, end = 0) => value >= Math.min(0, end) && value <= Math.max(0, end);
  return [...split].every(([key, row]) => PARTS.every((part) => isBetween(row[part], limit.get(key)?.[part])));
}

// A payment or applied credit pays for the invoice. What a credit note had no room for stops paying for it.
function amountCounted({ kind, paid, credited, credit }) {
  if (kind === 'writeOff') return 0;
  return kind === 'return' ? 0 - credit : paid + credited;
}

export const countsOnCashBasis = (entry) => entry.kind === 'return' || amountCounted(entry) !== 0;

// The invoice that an entry counts under, or the credit note that has none.
export const subjectOf = (entry) => entry.documentId ?? entry.returnId;

// One subject's entries, in the order of posting → their rows of cashShares. An entry's shares depend
// only on earlier ones, so nothing posted later changes a filed period. `linesOf(id)` gives a document's lines.
function replay(entries, linesOf) {
  const [{ side, returnId }, subject] = [entries[0], subjectOf(entries[0])];
  const billed = subject === returnId ? NOTHING : splitOf(side, linesOf(subject));
  const sharesByEntry = new Map();
  let [due, counted] = [billed, NOTHING];

  function countedAfter(entry) {
    const amount = amountCounted(entry);
    const received = totalOf(counted) + amount;
    // Below zero, a credit note stands against money that has since gone back.
    if (received < 0) return portionOf(minus(billed, due), received);
    if (received === 0 || received === totalOf(due)) return portionOf(due, received);
    const after = sharesByEntry.has(entry.reversesId)
      ? minus(counted, sharesByEntry.get(entry.reversesId))
      : plus(counted, portionOf(amount > 0 ? minus(due, counted) : counted, amount));
    // A credit note may leave less of one tax than was counted. The money then pays for what remains.
    return isWithin(after, due) ? after : portionOf(due, received);
  }

  return entries.filter(countsOnCashBasis).flatMap((entry) => {
    const returned = entry.kind === 'return' && Math.sign(entry.credited + entry.credit);
    if (returned) due = plus(due, splitOf(side, linesOf(entry.returnId)), -returned);
    const after = countedAfter(entry);
    const shares = minus(after, counted);
    sharesByEntry.set(entry.id, shares);
    counted = after;
    const about = { entryId: entry.id, documentId: subject, date: entry.date, side: entry.side };
    return [...shares.values()].filter((row) => TAX_SUMS.some((name) => row[name])).map((row) => merged(about, row));
  });
}

// The rows of cashShares for these entries. A subject whose lines are not given, such as an imported one, has none.
export function cashSharesOf(entries, lines) {
  const linesById = groupBy(lines, (line) => line.documentId);
  return [...groupBy(entries.filter(countsOnCashBasis), subjectOf)]
    .filter(([id]) => linesById.has(id))
    .flatMap(([, own]) => replay(own, (id) => linesById.get(id) ?? []));
}
