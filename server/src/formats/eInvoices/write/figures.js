import Big from 'big.js';
import { groupBy } from '#domain/groupBy.js';
import { decimalsOf, roundToMinor, sumOf, toMajorText } from '#domain/money.js';
import { hasQuantity, isCounted } from '#domain/pricing/index.js';
import { CATEGORY_CODES, EXEMPTION_CODES, ONE, unitCodeOf } from '../codes.js';

// The standard has one tax to a line, so several count as one with the sum of their rates.
function taxOf({ taxRate: rate, taxes: [{ category }] }) {
  if (rate > 0) return { category: 'S', rate };
  return {
    category: category === 'standard' ? 'Z' : CATEGORY_CODES[category],
    rate: category === 'outOfScope' ? undefined : 0,
  };
}

const withoutTax = (gross, { taxRate }) => Big(gross).times(100).div(Big(100).plus(taxRate));

// Quantity times price, less the discount, must come to `net`. Where the typed price does not, it gets the decimals that do.
function pricing(line, net, { pricesIncludeTax, currency }) {
  const qty = Big(hasQuantity(line) ? line.qty : 1);
  const [units, major] = [qty.div(line.per), 10 ** decimalsOf(currency)];
  const typed = pricesIncludeTax ? withoutTax(line.unitPrice, line).round(2) : Big(line.unitPrice);
  const discount = line.discount ? roundToMinor(units.times(typed)) - net : 0;
  const fits = (price) =>
    units
      .times(price)
      .minus(net + discount)
      .abs()
      .div(major)
      .lte('0.005');
  const exact = Big(net + discount).div(units);
  const price = [typed, exact.round(2), exact.round(4), exact.round(6)].find(fits) ?? exact.round(10);
  // No price may be negative, but a quantity may.
  return { qty: qty.times(price.lt(0) ? -1 : 1).toFixed(), price: price.abs().div(major).toFixed(), discount };
}

function lineOf(line, at, document) {
  const { qty, price, discount } = pricing(line, line.net, document);
  const [name, ...rest] = line.description.trim().split(/\s*[\r\n]\s*/);
  const unit = unitCodeOf(line.unit);
  return {
    id: String(at + 1),
    name: name || String(at + 1),
    description: rest.join('\n'),
    note: unit ? '' : line.unit && `${qty} ${line.unit}`,
    ...{ qty, price, unit: unit ?? ONE, per: line.per },
    discount: discount ? toMajorText(discount, document.currency) : undefined,
    net: toMajorText(line.net, document.currency),
    ...taxOf(line),
  };
}

function reasonOf(category, lines) {
  if (category === 'S' || category === 'Z') return {};
  const texts = lines.map(({ taxes: [tax] }) => tax.reason || tax.name);
  return { reason: [...new Set(texts)].join('; '), reasonCode: EXEMPTION_CODES[category] };
}

// The stored amounts, as the standard wants them: lines before the document's discount, which is split by tax.
export function figuresOf(document, allLines) {
  const major = (amount) => toMajorText(amount, document.currency);
  const lines = allLines.filter(isCounted).map((line) => {
    const share = document.pricesIncludeTax ? roundToMinor(withoutTax(line.discountShare, line)) : line.discountShare;
    return { ...line, share, net: line.amount + share };
  });
  const groups = [...groupBy(lines, (line) => Object.values(taxOf(line)).join()).values()];
  return {
    lines: lines.map((line, at) => lineOf(line, at, document)),
    allowances: groups
      .filter((group) => sumOf(group, 'share'))
      .map((group) => ({ ...taxOf(group[0]), amount: major(sumOf(group, 'share')) })),
    taxes: groups.map((group) => ({
      ...taxOf(group[0]),
      ...reasonOf(taxOf(group[0]).category, group),
      base: major(sumOf(group, 'amount')),
      amount: major(sumOf(group, 'tax')),
    })),
    totals: {
      lines: major(sumOf(lines, 'net')),
      allowances: major(sumOf(lines, 'share')),
      net: major(document.subtotal),
      tax: major(document.taxTotal),
      total: major(document.total),
      due: major(document.total),
    },
  };
}
