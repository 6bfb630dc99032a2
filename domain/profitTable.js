// Profit and loss as accountants read it: a row for each figure and category, and a column for each month.
// Costs are negative, so that every column adds up to its profit.
export function profitTable(report, t) {
  const line = (name, amountOf) => ({
    name,
    amount: amountOf(report),
    ...Object.fromEntries(report.rows.map((row) => [row.month, amountOf(row)])),
  });
  const figure = (key, sign = 1) => line(t(`reports:profit.${key}`), (it) => sign * it[key] + 0);
  const category = ({ categoryId, name }) =>
    line(name, ({ categories }) => 0 - (categories.find((it) => it.categoryId === categoryId)?.amount ?? 0));
  const ifUsed = (key, sign) => (report.rows.some((row) => row[key]) ? [figure(key, sign)] : []);
  return {
    months: report.rows.map(({ month }) => ({
      key: month,
      kind: 'money',
      label: month,
      align: 'right',
      isMonth: true,
    })),
    rows: [
      figure('revenue'),
      ...report.categories.map(category),
      ...ifUsed('writeOffs', -1),
      ...ifUsed('exchangeGain'),
    ],
    footer: figure('profit'),
  };
}
