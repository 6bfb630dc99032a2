import Big from 'big.js';

// A tax is { id, name, rate, category, reason, recoverable }. On a priced line it also has its `amount`.
export const TAX_CATEGORIES = ['standard', 'zero', 'exempt', 'reverseCharge', 'intraEu', 'export', 'outOfScope'];

export const usualCategoryOf = (rate) => (rate > 0 ? 'standard' : 'zero');

// US sales tax is a cost to the buyer, where VAT and GST are claimed back by those who are registered.
export const recoversTax = ({ country, currency, taxRegistered = true }) =>
  taxRegistered && (country ? country !== 'US' : currency !== 'USD');

export function unnamedTax(rate, recoverable = true) {
  return { id: null, name: '', rate, category: usualCategoryOf(rate), reason: '', recoverable };
}

export function copyOfTax({ id, name, rate, category, reason, recoverable }) {
  return { id, name, rate, category, reason, recoverable };
}

// Two taxes at one rate stay apart, and so does one tax before and after its rate changed.
export const taxKeyOf = ({ id, rate, category }) => `${id ?? ''}:${rate}:${category}`;

export const rateOf = (taxes) =>
  taxes.length === 1 ? taxes[0].rate : taxes.reduce((sum, { rate }) => sum.plus(rate), Big(0)).toNumber();

// What a line is taxed with: { taxIds } or { taxRate }. Its own choice comes first, then its client's, then its item's.
export function taxChoiceFor(line, { party, item, defaultTaxIds }) {
  if (line.taxIds?.length) return { taxIds: line.taxIds };
  if (line.taxIds || line.taxRate !== undefined) return { taxRate: line.taxRate ?? 0 };
  if (party?.taxIds.length) return { taxIds: party.taxIds };
  if (item?.taxIds.length) return { taxIds: item.taxIds };
  if (typeof item?.taxRate === 'number') return { taxRate: item.taxRate };
  return defaultTaxIds.length ? { taxIds: defaultTaxIds } : { taxRate: 0 };
}
