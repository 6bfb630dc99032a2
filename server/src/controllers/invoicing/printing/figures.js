import { isInvoice, isIssued, settlementOf } from '#domain/documents.js';
import { percentOf } from '#domain/money.js';
import { isCounted, taxByRate } from '#domain/totals.js';

// A column that says nothing on any line is left out.
export function lineTable(lines, { t, money, decimal, percent }) {
  const noteOn = (line) => (line.optional ? t(isCounted(line) ? 'pdf:optionalIncluded' : 'pdf:optionalExcluded') : '');
  const columns = [
    ['description', (line) => line.description],
    ['qty', (line) => `${decimal(line.qty)} ${line.unit}`],
    ['unitPrice', (line) => money(line.unitPrice)],
    lines.some((line) => line.discount) && ['discount', (line) => (line.discount ? percent(line.discount) : '')],
    lines.some((line) => line.taxRate) && ['tax', (line) => percent(line.taxRate)],
    ['amount', (line) => (isCounted(line) ? money(line.amount) : `(${money(line.amount)})`)],
  ].filter(Boolean);
  const rowOf = (line) =>
    columns.map(([, textOf], at) => ({
      text: textOf(line),
      note: at === 0 && noteOn(line),
      style: isCounted(line) ? 'body' : 'muted',
    }));
  return {
    columns: columns.map(([name], at) => ({ label: t(`pdf:column.${name}`), align: at ? 'right' : 'left' })),
    rows: lines.map(rowOf),
  };
}

export function totalRows(document, lines, { t, money, percent }) {
  const rates = taxByRate(lines);
  // Each line's tax is rounded, so their sum need not be the rate of the lines' sum.
  const taxRow = ({ taxRate, amount, tax }) => [
    t(percentOf(amount, taxRate) === tax ? 'pdf:taxOn' : 'pdf:taxByLine', {
      rate: percent(taxRate),
      amount: money(amount),
    }),
    money(tax),
  ];
  const taxed = rates.some(({ taxRate }) => taxRate)
    ? [[t('pdf:subtotal'), money(document.subtotal)], ...rates.map(taxRow)]
    : [];
  const total = [t('pdf:total'), money(document.total), 'strong'];
  if (!isInvoice(document) || !isIssued(document)) return [...taxed, total];
  const settled = Object.entries(settlementOf(document)).filter(([, amount]) => amount);
  return [
    ...taxed,
    total,
    ...settled.map(([name, amount]) => [t(`pdf:${name}`), money(-amount)]),
    [t('pdf:balance'), money(document.balance)],
  ];
}
