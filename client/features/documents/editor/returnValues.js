import { leftToReturn, priceReturn } from '#domain/pricing/index.js';

// The form holds `{ byAmount, qty, amount }` under `taken`, for each line that was sold.
// People type without a sign, and an amount with tax where the invoice's prices include it.
export const pathOf = (sold, name) => `taken.${sold.id}.${name}`;

function choiceFor(invoice, sold, { taken }) {
  const { byAmount, qty, amount } = taken?.[sold.id] ?? {};
  const way = byAmount ? (invoice.pricesIncludeTax ? 'amountWithTax' : 'amount') : 'qty';
  const [typed, left] = [(byAmount ? amount : qty) ?? 0, leftToReturn(sold)[way]];
  const most = Math.abs(left);
  const path = pathOf(sold, byAmount ? 'amount' : 'qty');
  return { sold, way, path, most, isWrong: typed < 0 || typed > most, value: typed * Math.sign(left) };
}

export const choicesOf = (invoice, soldLines, values) => soldLines.map((sold) => choiceFor(invoice, sold, values));

export const usable = (choices) => choices.filter(({ value, isWrong }) => value && !isWrong);

export const pricedReturn = (invoice, choices) =>
  priceReturn(
    usable(choices).map(({ sold, way, value }) => ({ sold, [way]: value })),
    invoice,
  );

const takenBy = ({ kind, qty, lineTotal }) =>
  kind === 'credit' ? { byAmount: true, amount: Math.abs(lineTotal) } : { qty: Math.abs(qty) };

export const takenOnDraft = (lines) => Object.fromEntries(lines.map((line) => [line.sourceLineId, takenBy(line)]));

export const takingAll = (soldLines) =>
  Object.fromEntries(soldLines.map(({ id, qtyLeft }) => [id, { qty: Math.abs(qtyLeft) }]));

export const newLineOf = ({ sold, way, value }) => ({ lineId: sold.id, [way]: value });

export const draftLineOf = ({ sold, way, value }) => ({
  kind: way === 'qty' ? 'return' : 'credit',
  sourceLineId: sold.id,
  unitPrice: sold.unitPrice,
  [way]: value,
});
