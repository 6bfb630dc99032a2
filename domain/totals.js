import Big from 'big.js';
import { percentOf, roundToMinor, sumOf } from './money.js';

export function priceLine({ qty, unitPrice, taxRate = 0, discount = 0 }) {
  const amount = roundToMinor(Big(qty).times(unitPrice).times(Big(100).minus(discount)).times('0.01'));
  return { amount, tax: percentOf(amount, taxRate) };
}

// An optional line of a proposal counts only once it is ticked.
export const isCounted = (line) => !line.optional || Boolean(line.selected);

export function sumLines(pricedLines) {
  const counted = pricedLines.filter(isCounted);
  const [subtotal, taxTotal] = [sumOf(counted, 'amount'), sumOf(counted, 'tax')];
  return { subtotal, taxTotal, total: subtotal + taxTotal };
}

export const priceLines = (lines) => lines.map((line) => ({ ...line, ...priceLine(line) }));

export function taxByRate(pricedLines) {
  const counted = pricedLines.filter(isCounted);
  return [...new Set(counted.map((line) => line.taxRate))]
    .sort((a, b) => a - b)
    .map((taxRate) => {
      const lines = counted.filter((line) => line.taxRate === taxRate);
      return { taxRate, amount: sumOf(lines, 'amount'), tax: sumOf(lines, 'tax') };
    });
}

export const NOTHING_RETURNED = { qty: 0, amount: 0, tax: 0 };

export const addQuantities = (a, b) => Big(a).plus(b).toNumber();

// Prices everything returned so far and takes off what was credited before, so part returns add up to the sale exactly.
export function priceReturnedLine(soldLine, qty, returnedBefore = NOTHING_RETURNED) {
  const qtySoFar = addQuantities(returnedBefore.qty, qty);
  // A deposit's line carries its tax, so the whole of a line is returned as it was sold.
  const soFar =
    qtySoFar === soldLine.qty ? { ...priceLine(soldLine), ...soldLine } : priceLine({ ...soldLine, qty: qtySoFar });
  return { amount: soFar.amount - returnedBefore.amount, tax: soFar.tax - returnedBefore.tax };
}
