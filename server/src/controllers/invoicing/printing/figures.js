import { isInvoice, isIssued, settlementOf } from '#domain/documents.js';
import { inBase } from '#domain/exchange.js';
import { choiceText, isUntaxedBy, priceText, taxText } from '#domain/lineTexts.js';
import { percentOf, sumOf } from '#domain/money.js';
import { hasQuantity, isCounted, isHeading, summaryOf } from '#domain/pricing/index.js';
import { taxLabel } from '#domain/reportTable.js';

// A column that says nothing on any line is left out.
export function lineTable({ pricesIncludeTax }, lines, formats) {
  const { t, money, decimal, percent } = formats;
  const noteOn = (line) => (line.optional ? choiceText(line, formats) : '');
  const { taxes } = summaryOf(lines);
  const showsTax = lines.some((line) => line.taxRate) || (taxes.length > 1 && taxes.some(isUntaxedBy));
  const labelOf = (name) =>
    t(`pdf:${pricesIncludeTax && showsTax && name === 'amount' ? 'amountWithTax' : `column.${name}`}`);
  const columns = [
    ['description', (line) => line.description],
    ['qty', (line) => (hasQuantity(line) ? `${decimal(line.qty)} ${line.unit}` : '')],
    ['unitPrice', (line) => (hasQuantity(line) ? priceText(line, formats) : '')],
    lines.some((line) => line.discount) && ['discount', (line) => (line.discount ? percent(line.discount) : '')],
    showsTax && ['tax', (line) => taxText(line, formats)],
    ['amount', (line) => (isCounted(line) ? money(line.lineTotal) : `(${money(line.lineTotal)})`)],
  ].filter(Boolean);
  const cellsOf = (line) =>
    columns.map(([, textOf], at) => ({
      text: textOf(line),
      note: at === 0 && noteOn(line),
      style: isCounted(line) ? 'body' : 'muted',
    }));
  const rowOf = (line) => (isHeading(line) ? [{ text: line.description, style: 'heading' }] : cellsOf(line));
  return {
    columns: columns.map(([name], at) => ({ label: labelOf(name), align: at ? 'right' : 'left' })),
    rows: lines.map(rowOf),
  };
}

function rowsAboveTotal({ subtotal, pricesIncludeTax, discountPercent }, lines, { t, money, percent, taxName }) {
  const { taxes, discountTotal } = summaryOf(lines);
  // Where each line's tax is rounded, their sum need not be the rate of the lines' sum.
  function taxRow({ name, rate, base, amount }) {
    const words = { name: taxName(name), rate: percent(rate), amount: money(base) };
    const key = pricesIncludeTax && rate ? 'taxIncluded' : percentOf(base, rate) === amount ? 'taxOn' : 'taxByLine';
    return [t(`pdf:${key}`, words), money(amount)];
  }
  const discount = [t('pdf:column.discount'), discountPercent && percent(discountPercent)].filter(Boolean).join(' ');
  const discounted = [
    [t('pdf:beforeDiscount'), money(sumOf(lines.filter(isCounted), 'lineTotal'))],
    [discount, money(-discountTotal)],
  ];
  const taxed = [[t(pricesIncludeTax ? 'pdf:beforeTax' : 'pdf:subtotal'), money(subtotal)], ...taxes.map(taxRow)];
  // A firm that is exempt must not seem to charge tax, and its wording says why there is none.
  const isExempt = taxes.length === 1 && taxes[0].reason && ['exempt', 'outOfScope'].includes(taxes[0].category);
  const showsTax = !isExempt && taxes.some(({ rate, name }) => rate || name);
  return [...(discountTotal ? discounted : []), ...(showsTax ? taxed : [])];
}

// Of a split invoice only a part is due, and that is what its payment code asks for.
function owedRows({ balance, duePart }, { t, money, date }) {
  if (!duePart) return [[t('pdf:balance'), money(balance)]];
  return [
    [t('pdf:stillToPay'), money(balance)],
    [t('pdf:dueBy', { date: date(duePart.dueDate) }), money(duePart.amount)],
  ];
}

export function totalRows(document, lines, formats) {
  const { t, money } = formats;
  const taxed = rowsAboveTotal(document, lines, formats);
  const total = [t('pdf:total'), money(document.total), 'strong'];
  if (!isInvoice(document) || !isIssued(document)) return [...taxed, total];
  const settled = Object.entries(settlementOf(document)).filter(([, amount]) => amount);
  return [
    ...taxed,
    total,
    ...settled.map(([name, amount]) => [t(`pdf:${name}`), money(-amount)]),
    ...owedRows(document, formats),
  ];
}

// A tax office wants the tax in its own currency, with the rate that was used.
export function baseTaxRows({ workspace: { currency: base } }, document, lines, formats) {
  const { t, money, exchangeRate, locale, taxName } = formats;
  if (document.currency === base || document.type === 'proposal' || document.taxTotal === 0) return [];
  const taxRow = ({ name, rate, amount }) => [
    t('pdf:taxInCurrency', {
      name: taxLabel({ name: taxName(name), taxRate: rate }, locale),
      currency: base,
    }),
    money(amount, base),
  ];
  const { taxes } = summaryOf(inBase(lines, document, base));
  return [...taxes.filter(({ rate }) => rate).map(taxRow), [t('pdf:exchangeRate'), exchangeRate(document)]];
}
