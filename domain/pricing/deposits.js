import Big from 'big.js';
import { percentOf, roundToMinor, sumOf } from '../money.js';
import { shareOut } from './rounding.js';
import { groupByTaxes, sumLines } from './sums.js';

const middleOf = (...three) => three.sort((a, b) => a - b)[1];

function partOf(group, amount, taxAmounts) {
  const taxes = group.taxes.map((tax, at) => ({ ...tax, amount: taxAmounts[at] }));
  return { taxRate: group.taxRate, amount, tax: sumOf(taxes, 'amount'), taxes };
}

// Comes to exactly `gross`, and takes no more net or tax than the group has left.
function exactPart(left, gross) {
  const net = roundToMinor(Big(gross).times(100).div(Big(100).plus(left.taxRate)));
  const amount = middleOf(net, left.amount, gross - left.tax);
  const weights = left.taxes.map((tax) => tax.amount);
  return partOf(left, amount, shareOut(gross - amount, weights));
}

// A percentage need not be met to the cent, so its lines take the tax of any other line: the rate times the net.
// Only a part that uses up its group keeps the tax that is left, which is what makes the job add up.
function plainPart(left, gross) {
  const exact = exactPart(left, gross);
  if (exact.amount === left.amount) return exact;
  const taxAmounts = left.taxes.map((tax) => middleOf(0, percentOf(exact.amount, tax.rate), tax.amount));
  return partOf(left, exact.amount, taxAmounts);
}

// Spreads a deposit, tax included, over the lines that are unbilled: a part for each combination of taxes.
export function splitDeposit(unbilledLines, gross, { isShare, pricesIncludeTax }) {
  const groups = groupByTaxes(unbilledLines);
  const weights = groups.map(({ amount, tax }) => amount + tax);
  const partFor = isShare && !pricesIncludeTax ? plainPart : exactPart;
  return shareOut(gross, weights)
    .map((share, at) => partFor(groups[at], share))
    .filter(({ amount, tax }) => amount || tax);
}

export function depositAskedFor({ total, lines, depositPercent, pricesIncludeTax }) {
  const share = percentOf(total, depositPercent ?? 0);
  return share > 0 ? sumLines(splitDeposit(lines, share, { isShare: true, pricesIncludeTax })).total : 0;
}
