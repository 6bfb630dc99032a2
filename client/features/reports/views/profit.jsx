import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMonth } from '#domain/dates.js';
import { everyMonth } from '#domain/periods.js';
import { Card, Divider, KeyValue, ListRow } from '@/components';
import { useFormat } from '@/store';
import { documentsHref, hrefWith, partOfMonth } from '../links';
import { MonthChart } from '../MonthChart';
import { Headline } from './Headline';

const MOST_COLUMNS = 12;
const RARE = ['writeOffs', 'exchangeGain'];

function Figures({ report, period }) {
  const { t } = useTranslation('reports');
  const { money } = useFormat();
  const behind = (label, filters) => documentsHref(label, { ...filters, basis: report.basis, ...period });
  const [revenue, expenses] = [t('profit.revenue'), t('profit.expenses')];
  return (
    <Card outlined className="py-1">
      <KeyValue strong label={revenue} value={money(report.revenue)} href={behind(revenue, { booked: 'sales' })} />
      <Divider />
      <KeyValue
        strong
        label={expenses}
        value={money(report.expenses)}
        href={behind(expenses, { booked: 'purchases' })}
      />
      {report.categories.map(({ categoryId, name, amount }) => (
        <View key={categoryId} className="pl-4">
          <KeyValue label={name} value={money(amount)} href={behind(name, { booked: 'purchases', categoryId })} />
        </View>
      ))}
      {RARE.map((key) => (
        <KeyValue strong tall key={key} label={t(`profit.${key}`)} value={report[key] ? money(report[key]) : null} />
      ))}
    </Card>
  );
}

function Summary({ report, period }) {
  const { t } = useTranslation('reports');
  const { money } = useFormat();
  const { rows, profit } = report;
  const profits = rows.map((row) => ({ month: row.month, amount: row.profit }));
  const months = everyMonth(profits, period).filter(({ month }) => month <= rows.at(-1)?.month);
  return (
    <>
      <Headline label={t(profit < 0 ? 'profit.loss' : 'profit.profit')} amount={profit} about={t('profit.about')} />
      {rows.length ? <Figures {...{ report, period }} /> : null}
      {rows.length > 1 ? (
        <Card>
          <MonthChart months={months.slice(-MOST_COLUMNS)} format={money} label={t('profit.profit')} />
        </Card>
      ) : null}
    </>
  );
}

function Row({ row, report, period }) {
  const { t } = useTranslation('reporting');
  const { locale, money } = useFormat();
  return (
    <ListRow
      title={formatMonth(row.month, locale)}
      subtitle={t('monthRevenue', { amount: money(row.revenue) })}
      detail={t('monthExpenses', { amount: money(row.expenses) })}
      amount={row.profit}
      href={report.rows.length > 1 ? hrefWith('/reports/profit', partOfMonth(row.month, period)) : undefined}
    />
  );
}

const columnsOf = (report, { t, money }) => [
  { key: 'title', label: t('reports:column.month'), flex: 1.3, strong: true, total: t('reports:column.total') },
  ...['revenue', 'expenses', ...RARE, 'profit']
    .filter((key) => !RARE.includes(key) || report.rows.some((row) => row[key]))
    .map((key) => ({
      key,
      label: t(`reports:profit.${key}`),
      align: 'right',
      cell: (row) => money(row[key]),
      total: money(report[key]),
    })),
];

export const profit = { Summary, Row, columnsOf };
