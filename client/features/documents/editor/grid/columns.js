// Each column's field, the key of its label, and its share of the row.
export const COLUMNS = [
  { name: 'description', label: 'description', flex: 3.2 },
  { name: 'qty', label: 'qty', flex: 1.05, isFigure: true },
  { name: 'unit', label: 'unit', flex: 0.9 },
  { name: 'unitPrice', label: 'price', flex: 1.5, isFigure: true },
  { name: 'discount', label: 'discount', flex: 1.05, isFigure: true },
  { name: 'taxRate', label: 'tax', flex: 1, isFigure: true },
  { name: 'lineTotal', label: 'amount', flex: 1.6, isFigure: true },
];

export const labelKeyOf = ({ label }, includesTax) => `line.${label === 'price' && includesTax ? 'grossPrice' : label}`;
