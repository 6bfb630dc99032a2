import { merged } from '../merged.js';
import { sumOf } from '../money.js';
import { isCounted } from './line.js';
import { taxKeyOf } from './taxes.js';

// These add up lines that are already priced.

export function sumLines(lines) {
  const counted = lines.filter(isCounted);
  const [subtotal, taxTotal] = [sumOf(counted, 'amount'), sumOf(counted, 'tax')];
  return { subtotal, taxTotal, total: subtotal + taxTotal };
}

// Each tax once, with its `base` and `amount`. Bases overlap on a line with several taxes, so `net` counts a line only
// under its first. `unrecoverable` is the part of the amount that a buyer cannot claim back.
export function taxesOf(lines) {
  const byKey = new Map();
  for (const line of lines.filter(isCounted)) {
    line.taxes.forEach((tax, at) => {
      const key = taxKeyOf(tax);
      if (!byKey.has(key)) byKey.set(key, merged(tax, { key, base: 0, net: 0, amount: 0, unrecoverable: 0 }));
      const sum = byKey.get(key);
      sum.base += line.amount;
      sum.amount += tax.amount;
      if (at === 0) sum.net += line.amount;
      if (!tax.recoverable) sum.unrecoverable += tax.amount;
    });
  }
  return [...byKey.values()].sort((a, b) => a.rate - b.rate);
}

export function summaryOf(lines) {
  return merged(sumLines(lines), { discountTotal: sumOf(lines, 'discountShare'), taxes: taxesOf(lines) });
}

// The figures of `line` with those of `other`, which has the same taxes, added `times` times.
export function plus(line, other, times = 1) {
  const amountOf = (tax) => other.taxes.find((it) => taxKeyOf(it) === taxKeyOf(tax))?.amount ?? 0;
  return {
    amount: line.amount + times * other.amount,
    tax: line.tax + times * other.tax,
    taxes: line.taxes.map((tax) => ({ ...tax, amount: tax.amount + times * amountOf(tax) })),
  };
}

export const minus = (line, other) => plus(line, other, -1);
export const negated = (line) => plus(line, line, -2);

// One { taxRate, amount, tax, taxes } for each combination of taxes on the lines.
export function groupByTaxes(lines) {
  const groups = new Map();
  for (const line of lines.filter(isCounted)) {
    const key = line.taxes.map(taxKeyOf).sort().join();
    const { amount, tax, taxes } = groups.has(key) ? plus(groups.get(key), line) : line;
    groups.set(key, { taxRate: line.taxRate, amount, tax, taxes });
  }
  return [...groups.values()].sort((a, b) => a.taxRate - b.taxRate);
}

// The wording that the law wants printed for these taxes. Among several, each says which tax it is for.
export function taxReasonsOf(lines) {
  const taxes = taxesOf(lines);
  const worded = ({ name, reason }) => (taxes.length > 1 && !reason.startsWith(name) ? `${name}: ${reason}` : reason);
  return [...new Set(taxes.filter(({ reason }) => reason).map(worded))];
}
