import { copyOfTax, isDeduction, isHeading, rateOf, taxChoiceFor, taxKeyOf } from '#domain/pricing/index.js';
import { defaultsOf, idsOf, keyOf, meantBy, withIds } from '../taxes/savedTaxes';

// A line's tax is its `taxIds`, copies of them in `taxes`, and their sum or a bare rate in `taxRate`.
// `isTaxChosen` says that it was set by hand. While the client's taxes apply, `usualTax` is what they replaced.

export const namedTax = (taxes) => ({ taxIds: idsOf(taxes), taxes: taxes.map(copyOfTax), taxRate: rateOf(taxes) });
export const typedTax = (saved, taxRate) => ({ ...namedTax(meantBy(saved, taxRate)), taxRate });
export const namedTaxesOn = ({ taxes }) => taxes?.filter(({ id }) => id) ?? [];

const taxOn = ({ taxIds, taxes, taxRate }) => ({ taxIds, taxes, taxRate });

// The item's tax, or else the default. A firm without one carries on with that of the line before.
export function usualTaxFor(item, saved, lineBefore) {
  const defaultTaxIds = idsOf(defaultsOf(saved));
  const hasOwn = item?.taxIds?.length || typeof item?.taxRate === 'number';
  if (!hasOwn && !defaultTaxIds.length && lineBefore) return lineBefore.usualTax ?? taxOn(lineBefore);
  const { taxIds, taxRate } = taxChoiceFor({}, { item: { taxIds: [], ...item }, defaultTaxIds });
  return taxIds ? { ...namedTax(withIds(saved, taxIds)), taxIds } : typedTax(saved, taxRate);
}

const hasOpenTax = (line) => !line.isTaxChosen && !isHeading(line) && !isDeduction(line);

export function withPartyTaxes(line, taxIds, saved) {
  if (!taxIds?.length || !hasOpenTax(line)) return line;
  return { ...line, ...namedTax(withIds(saved, taxIds)), taxIds, usualTax: line.usualTax ?? taxOn(line) };
}

export const hasPartyTaxes = (line, taxIds) =>
  taxIds.length > 0 && hasOpenTax(line) && keyOf(line.taxIds) === keyOf(taxIds);

export const withUsualTax = (line, item, saved) => ({
  ...line,
  ...(line.usualTax ?? usualTaxFor(item, saved)),
  usualTax: null,
});

const termsOf = (taxes) => taxes.map((tax) => [taxKeyOf(tax), tax.name, tax.reason]).join();

// Saving copies each tax as it stands today, so the editor must add up the same way.
export function withTodaysTaxes(line, saved) {
  if (!line.taxIds?.length || isDeduction(line)) return line;
  const taxes = withIds([...saved, ...namedTaxesOn(line)], line.taxIds);
  const isCurrent = taxes.length < line.taxIds.length || termsOf(taxes) === termsOf(namedTaxesOn(line));
  return isCurrent ? line : { ...line, ...namedTax(taxes) };
}
