// How a line's price and taxes are spelled in print and on screen: "€34.50 / 1,000" and "5% + 9.975%".
export const priceText = ({ unitPrice, per }, { money, decimal }) =>
  per > 1 ? `${money(unitPrice)} / ${decimal(per)}` : money(unitPrice);

export const ratesText = ({ taxes }, { percent }) => taxes.map(({ rate }) => percent(rate)).join(' + ');
