import Big from 'big.js';
import { merged } from '../merged.js';
import { roundToMinor, sumOf } from '../money.js';
import { rateOf, taxKeyOf } from './taxes.js';

export const TAX_ROUNDINGS = ['line', 'total'];

// Thirds that add up to a half must round as a half.
const EXACT_PLACES = 12;

// whole × part / all, exactly, with a half rounded away from zero.
function proportion(whole, part, all) {
  const halves = (2n * BigInt(whole) * BigInt(part)) / BigInt(all);
  return Number((halves + (halves < 0n ? -1n : 1n)) / 2n);
}

// Splits `whole` in proportion to `weights`, all in minor units. Rounding the running sum makes the parts add up.
export function shareOut(whole, weights) {
  const all = weights.reduce((sum, weight) => sum + weight, 0);
  if (whole === 0 || all === 0) return weights.map((_, at) => (at === 0 ? whole : 0));
  let [passed, placed] = [0, 0];
  return weights.map((weight) => {
    passed += weight;
    const part = proportion(whole, passed, all) - placed;
    placed += part;
    return part;
  });
}

export const lineTotalOf = ({ qty, unitPrice, per = 1, discount = 0 }) =>
  roundToMinor(
    Big(qty)
      .times(unitPrice)
      .times(Big(100).minus(discount))
      .times(`${1 / per}e-2`),
  );

// Answers a function from a line's charge and its taxes to its { amount, tax, taxes }, for one document's lines in order.
// When tax is rounded on the total, each line takes what it adds to the rounded sum, so the lines still add up to it.
export function taxing({ pricesIncludeTax, taxRounding }) {
  const sums = new Map();
  function rounded(exact, tax) {
    if (taxRounding !== 'total') return roundToMinor(exact);
    const before = sums.get(taxKeyOf(tax)) ?? Big(0);
    const after = before.plus(exact);
    sums.set(taxKeyOf(tax), after);
    return roundToMinor(after.round(EXACT_PLACES)) - roundToMinor(before.round(EXACT_PLACES));
  }
  return (charge, lineTaxes) => {
    const taxes = lineTaxes.map((it) => {
      const times = Big(charge).times(it.rate);
      const exact = pricesIncludeTax ? times.div(Big(100).plus(rateOf(lineTaxes))) : times.times('0.01');
      return merged(it, { amount: rounded(exact, it) });
    });
    const tax = sumOf(taxes, 'amount');
    return { amount: pricesIncludeTax ? charge - tax : charge, tax, taxes };
  };
}
