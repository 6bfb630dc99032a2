// How a line's price and taxes are spelled in print and on screen: "€34.50 / 1,000" and "5% + 9.975%".
export const priceText = ({ unitPrice, per }, { money, decimal }) =>
  per > 1 ? `${money(unitPrice)} / ${decimal(per)}` : money(unitPrice);

const ratesText = ({ taxes }, { percent }) => taxes.map(({ rate }) => percent(rate)).join(' + ');

// "0%" would not say why a line has no tax, so a tax that is such a reason goes by its name.
export const isUntaxedBy = (tax) => Boolean(tax) && !['standard', 'zero'].includes(tax.category);
export const taxText = (line, formats) =>
  !line.taxRate && isUntaxedBy(line.taxes[0]) ? line.taxes[0].name : ratesText(line, formats);

// Whether an optional line, or a line of a package, is in the total.
export function choiceText({ packageName, selected }, { t }) {
  const state = selected ? 'Included' : 'Excluded';
  return packageName ? t(`proposals:package${state}`, { name: packageName }) : t(`pdf:optional${state}`);
}
