import { formatDate, formatMonth } from './dates.js';
import { AGEING_BANDS } from './figures.js';
import { memoize } from './memoize.js';
import { formatDecimal, formatMoneyOfFirm, formatPercent } from './money.js';
import { profitTable } from './profitTable.js';
import { REPORTS } from './reports.js';

const MOST_MONTHS_ON_PAPER = 4;

const DISPLAY = {
  text: (text) => text,
  date: (date, { locale }) => formatDate(date, locale),
  month: (month, { locale }) => formatMonth(month, locale),
  number: (number, { locale }) => formatDecimal(number, locale),
  percent: (rate, { locale }) => formatPercent(rate, locale),
  money: (amount, { locale, currency, own }) => formatMoneyOfFirm(amount, currency, locale, own),
};

// Most cells of these ageing columns are empty, and the rest are easier to find among dashes.
const MOSTLY_EMPTY = [...AGEING_BANDS.map(({ name }) => name), 'credit'];

// `style` is { locale, currency, own }. `caption` takes the first column's place in the rows that we add, such as totals.
function cellText(row, { key, kind }, index, style) {
  if (index === 0 && row.caption) return row.caption;
  if (row[key] === 0 && MOSTLY_EMPTY.includes(key)) return '–';
  return row[key] === null || row[key] === undefined
    ? ''
    : DISPLAY[kind](row[key], row.currency ? { ...style, currency: row.currency } : style);
}

export function entryName({ kind }, side, t) {
  if (kind === 'return' && side === 'purchases') return t('terms:type.purchaseReturn');
  return t([`terms:ledger.${kind}`, `terms:type.${kind}`]);
}

// One section for each currency, each down to its own closing balance.
function statementTable(columns, { from, side, ...report }, t) {
  const sections = report.sections ?? [report];
  const nameOf = memoize((kind) => entryName({ kind }, side, t));
  const rowsOf = ({ currency, opening, closing, rows }) =>
    [
      ...(from ? [{ date: from, entry: t('reports:opening'), balance: opening }] : []),
      ...rows.map((row) => ({ ...row, entry: nameOf(row.kind) })),
      { entry: t('reports:closing'), balance: closing, isStrong: true },
    ].map((row) => ({ ...row, currency }));
  const rows = sections.flatMap(rowsOf);
  const named =
    sections.length > 1 ? [{ key: 'currency', kind: 'text', label: t('reports:column.currency'), align: 'left' }] : [];
  return {
    columns: [...columns.map((column) => ({ ...column, currencyKey: 'currency' })), ...named],
    rows: rows.slice(0, -1),
    footer: rows.at(-1),
  };
}

export const taxCategoryName = (category, t) => t(`terms:taxCategory.${category}`);

// A name such as "VAT 20%" says its rate already.
export function taxLabel({ name, taxRate }, locale) {
  const rate = formatPercent(taxRate, locale);
  return name.replaceAll(/\s/g, '').endsWith(rate.replaceAll(/\s/g, '')) ? name : `${name} ${rate}`.trim();
}

export function reportTitle(name, { basis }, t) {
  const title = t(`reports:${name}.title`);
  return basis === 'cash' ? t('reports:onCashBasis', { title }) : title;
}

const columnLabel = (name, key, t) => t([`reports:${name}.column.${key}`, `reports:column.${key}`]);

// A report as one table, which its CSV, its PDF and its printout all draw.
export function reportTable(name, report, t) {
  const columns = Object.entries(REPORTS[name].columns).map(([key, kind]) => ({
    key,
    kind,
    label: columnLabel(name, key, t),
    align: kind === 'money' || kind === 'number' ? 'right' : 'left',
  }));
  if (name === 'statement') return statementTable(columns, report, t);
  if (name === 'profit') {
    const { months, ...table } = profitTable(report, t);
    return { columns: [columns[0], ...months, columns[1]], ...table };
  }
  const { rows, ...sums } = report;
  const named = (row) => ({ ...row, category: taxCategoryName(row.category, t) });
  return {
    columns,
    rows: REPORTS[name].columns.category ? rows.map(named) : rows,
    footer: { ...sums, amount: report.total, caption: t('reports:column.total') },
  };
}

export function periodText({ from, to }, locale, t) {
  const dates = { from: from && formatDate(from, locale), to: to && formatDate(to, locale) };
  return t(`reports:period.${from ? (to ? 'between' : 'since') : to ? 'until' : 'allTime'}`, dates);
}

function withTaxInOneColumn({ columns, rows, footer }, report, locale) {
  const nameOf = (row, at) =>
    [taxLabel(row, locale), report.rows[at].category !== 'standard' && row.category].filter(Boolean).join(' · ');
  return {
    columns: columns.filter(({ key }) => !['taxRate', 'category'].includes(key)),
    rows: rows.map((row, at) => ({ ...row, name: nameOf(row, at) })),
    footer,
  };
}

// The same table under its title and the period or day that it covers. `cellsOf` spells one of its rows.
export function printedReport(name, report, { from, to, today }, style, t) {
  const table = reportTable(name, report, t);
  const { columns: all, rows, footer } = name === 'tax' ? withTaxInOneColumn(table, report, style.locale) : table;
  // Paper is narrow, so columns about credit or unrecoverable tax are there only when there is some.
  const isUsed = { credit: report.credit, net: report.credit, expensedTax: rows.some((row) => row.expensedTax) };
  const months = all.filter(({ isMonth }) => isMonth).length;
  const columns = all
    .filter(({ key, isMonth }) => (isMonth ? months <= MOST_MONTHS_ON_PAPER : !(key in isUsed) || isUsed[key]))
    .map((column) => (column.isMonth ? { ...column, label: formatMonth(column.key, style.locale) } : column));
  const cellsOf = (row) => columns.map((column, index) => cellText(row, column, index, style));
  return {
    title: reportTitle(name, report, t),
    subtitle: REPORTS[name].hasPeriod
      ? periodText({ from, to }, style.locale, t)
      : t('reports:period.asOf', { date: formatDate(report.date ?? today, style.locale) }),
    columns,
    rows,
    cellsOf,
    footer: cellsOf(footer),
    note: report.nextCursor ? t('reports:cutShort', { shown: formatDecimal(report.rows.length, style.locale) }) : '',
  };
}

export const reportFileName = (title, { from, to, today }, extension) =>
  `${[title, from, to ?? today].filter(Boolean).join(' ')}.${extension}`;
