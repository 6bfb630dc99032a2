import Big from 'big.js';
import { groupBy } from '#domain/groupBy.js';
import { LIMITS } from '#domain/limits.js';
import { roundToMinor, sumOf } from '#domain/money.js';
import { PRICE_UNITS, shareOut, usualCategoryOf } from '#domain/pricing/index.js';
import { lineTotalOf } from '#domain/pricing/rounding.js';

const keyOf = ({ category, rate }) => `${category} ${rate}`;
const UNTAXED = { category: 'outOfScope', rate: 0 };

// Our prices are whole minor units, for up to 1,000 units. Where none comes to the line's amount, it counts as one.
function priceOf({ qty: stated, price, net, unit = '' }) {
  const qty = Big(stated ?? 0)
    .round(LIMITS.decimalPlaces)
    .toNumber();
  const isUsable = qty !== 0 && Math.abs(qty) <= LIMITS.quantity;
  const candidates = (isUsable ? [Big(price), Big(net).div(qty)] : []).flatMap((each) =>
    PRICE_UNITS.map((per) => ({ qty, unit, per, unitPrice: roundToMinor(each.times(per)) })),
  );
  const fits = (it) => lineTotalOf(it) === net && Math.abs(it.unitPrice) <= LIMITS.amount;
  return candidates.find(fits) ?? { qty: 1, unit: '', per: 1, unitPrice: net };
}

// The leanest profiles state totals only.
function taxesOf({ taxes, lines, totals: { net, tax } }) {
  if (taxes.length > 0 || lines.length > 0) return taxes;
  const rate = net > 0 ? Math.min(100, Math.max(0, Big(tax).times(100).div(net).round(1).toNumber())) : 0;
  return [{ rate, category: usualCategoryOf(rate), base: net, amount: tax }];
}

// Each line as { description, qty, unit, unitPrice, per, amount, tax, rate, category }. They add up to the stated net, tax
// and total, with a line of its own for any difference. `words` has the texts for lines that the file does not name.
export function billLinesOf(stated, words) {
  const { totals } = stated;
  const hasRoom = stated.lines.length <= LIMITS.documentLines - LIMITS.taxRates - 2;
  // Lines that name none of the stated taxes give way to one line for each tax.
  const isTaxed =
    stated.taxes.length === 0 || stated.lines.some((line) => stated.taxes.map(keyOf).includes(keyOf(line)));
  const lines = hasRoom && isTaxed ? stated.lines.map((line) => ({ ...line, tax: 0 })) : [];
  const difference = lines.some((line) => !line.isAdjustment) ? words.difference : words.whole;
  const add = (description, net, { category, rate }) =>
    lines[lines.push({ description, net, category, rate, tax: 0 }) - 1];

  const linesByTax = groupBy([...lines], keyOf);
  for (const [key, taxes] of groupBy(taxesOf({ ...stated, lines }), keyOf)) {
    const taxed = linesByTax.get(key) ?? [];
    const rest = taxes.every(({ base }) => base !== undefined) ? sumOf(taxes, 'base') - sumOf(taxed, 'net') : 0;
    if (rest || (taxed.length === 0 && sumOf(taxes, 'amount'))) taxed.push(add(difference, rest, taxes[0]));
    shareOut(
      sumOf(taxes, 'amount'),
      taxed.map(({ net }) => net),
    ).forEach((tax, at) => (taxed[at].tax = tax));
  }
  const restOfNet = totals.net - sumOf(lines, 'net');
  if (restOfNet || lines.length === 0) add(difference, restOfNet, UNTAXED);
  (lines.find(({ rate }) => rate > 0) ?? lines[0]).tax += totals.tax - sumOf(lines, 'tax');
  // What is asked for on top, such as rounding to five cents.
  const onTop = Math.max(totals.total + totals.rounding, totals.due + totals.prepaid) - totals.net - totals.tax;
  if (onTop) add(words.difference, onTop, UNTAXED);

  return lines.map(({ description, net, tax, rate, category, ...line }) => ({
    description: description || (line.isAdjustment ? words[net < 0 ? 'allowance' : 'charge'] : words.whole),
    ...{ ...priceOf({ ...line, net }), amount: net, tax, rate, category },
  }));
}
