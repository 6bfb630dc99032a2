import Big from 'big.js';
import { roundToMinor, sumOf } from '../money.js';
import { BLANK_LINE, typedPartOf } from './line.js';
import { priceDocument } from './priceDocument.js';
import { lineTotalOf, taxing } from './rounding.js';
import { minus, plus } from './sums.js';

const addQuantities = (a, b) => Big(a).plus(b).toNumber();

function together(sold, lines) {
  const figures = lines.reduce((sum, line) => plus(sum, line), minus(sold, sold));
  const qty = lines.reduce((sum, line) => addQuantities(sum, line.qty), 0);
  return { ...figures, qty, discountShare: sumOf(lines, 'discountShare') };
}

// A sold line with what these lines of issued returns took of it: `returned` in all, and `goodsReturned` by quantity.
export function withReturned(sold, returnLines) {
  const returned = together(sold, returnLines);
  const goods = returnLines.filter(({ kind }) => kind !== 'credit');
  const left = { qtyLeft: addQuantities(sold.qty, -returned.qty), amountLeft: sold.amount - returned.amount };
  return { ...sold, ...left, returned, goodsReturned: together(sold, goods) };
}

// No figure takes more than is left of it, so returns together never exceed the sale.
function within(left, wanted, sold, pricesIncludeTax) {
  const capped = (figure, most) => (sold.lineTotal < 0 ? Math.max(figure, most) : Math.min(figure, most));
  const taxes = wanted.taxes.map((it, at) => ({ ...it, amount: capped(it.amount, left.taxes[at].amount) }));
  const tax = sumOf(taxes, 'amount');
  return { amount: capped(wanted.amount + (pricesIncludeTax ? wanted.tax - tax : 0), left.amount), tax, taxes };
}

// Prices all the goods returned so far and takes off those credited before, so part returns add up to the sale exactly.
function goodsFigures(sold, qty, invoice, taxOn) {
  const [left, before] = [minus(sold, sold.returned), sold.goodsReturned];
  if (qty === sold.qtyLeft) return { ...left, discountShare: sold.discountShare - before.discountShare };
  const qtySoFar = addQuantities(before.qty, qty);
  const shareSoFar = roundToMinor(Big(sold.discountShare).times(qtySoFar).div(sold.qty));
  const chargeSoFar = lineTotalOf({ ...sold, qty: qtySoFar }) - shareSoFar;
  const wanted =
    invoice.taxRounding === 'total'
      ? taxOn(chargeSoFar - before.amount - (invoice.pricesIncludeTax ? before.tax : 0), sold.taxes)
      : minus(taxOn(chargeSoFar, sold.taxes), before);
  return { ...within(left, wanted, sold, invoice.pricesIncludeTax), discountShare: shareSoFar - before.discountShare };
}

// The most that each of the three ways can still take of a line from withReturned.
export const leftToReturn = ({ qtyLeft, amountLeft, tax, returned }) => ({
  qty: qtyLeft,
  amount: amountLeft,
  amountWithTax: amountLeft + tax - returned.tax,
});

function creditFigures({ sold, amount, amountWithTax }, taxOnNet, taxInGross) {
  const [left, most] = [minus(sold, sold.returned), leftToReturn(sold)];
  if (amount === most.amount || amountWithTax === most.amountWithTax) return left;
  if (amount) return within(left, taxOnNet(amount, sold.taxes), sold);
  return within(left, taxInGross(amountWithTax, sold.taxes), sold, true);
}

// Prices a return of `invoice`, as priceDocument answers. Each of `wanted` is { sold } from withReturned, with
// a `qty`, an `amount` before tax or an `amountWithTax`.
export function priceReturn(wanted, invoice) {
  const { pricesIncludeTax, taxRounding } = invoice;
  const [taxOnGoods, taxOnNet] = [taxing(invoice), taxing({ taxRounding })];
  const taxInGross = taxing({ taxRounding, pricesIncludeTax: true });
  const lines = wanted.map(({ sold, qty, ...amounts }) => {
    const { id: sourceLineId, itemId, description } = sold;
    return qty
      ? { ...typedPartOf(sold), kind: 'return', sourceLineId, qty, ...goodsFigures(sold, qty, invoice, taxOnGoods) }
      : {
          ...BLANK_LINE,
          kind: 'credit',
          sourceLineId,
          itemId,
          description,
          ...creditFigures({ sold, ...amounts }, taxOnNet, taxInGross),
        };
  });
  return priceDocument(lines, { pricesIncludeTax });
}
