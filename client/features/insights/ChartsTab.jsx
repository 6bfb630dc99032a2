import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart, Card, EmptyState, IconButton, QueryState, Text } from '@/components';
import { useFormat } from '@/store';
import { MonthChart } from '../reports/MonthChart';
import { useCharts } from './queries';

function ChartCard({ title, summary, href, children }) {
  const { t } = useTranslation('insights');
  return (
    <Card className="gap-2">
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Text variant="heading">{title}</Text>
          <Text variant="detail">{summary}</Text>
        </View>
        <IconButton icon="chevron-forward" tone="muted" label={t('open', { title })} href={href} className="-m-2" />
      </View>
      {children}
    </Card>
  );
}

function MonthsCard({ name, chart, format, href }) {
  const { t } = useTranslation('insights');
  const title = t(`chart.${name}`);
  const hasFigures = chart.rows.some(({ amount }) => amount !== 0);
  const summary = hasFigures ? t('inTwelveMonths', { total: format(chart.total) }) : t(`empty.${name}`);
  return (
    <ChartCard {...{ title, summary, href }}>
      {hasFigures ? <MonthChart months={chart.rows} format={format} label={title} /> : null}
    </ChartCard>
  );
}

function StockCard({ chart: { total, count, rows } }) {
  const { t } = useTranslation('insights');
  const { money } = useFormat();
  const title = t('reports:stockValue.title');
  const bars = rows.map(({ itemId, name, amount }) => ({ label: name, value: amount, href: `/items/${itemId}` }));
  const summary = count ? t('inProducts', { count, total: money(total) }) : t('empty.stockValue');
  return (
    <ChartCard {...{ title, summary }} href="/reports/stockValue">
      {count ? <BarChart bars={bars} format={money} label={title} /> : null}
    </ChartCard>
  );
}

// A chart is null when the role may not view the records behind it.
function Charts({ revenue, expenses, stockValue, tickets }) {
  const { t } = useTranslation('insights');
  const { money, decimal } = useFormat();
  if (!(revenue || expenses || stockValue || tickets))
    return <EmptyState icon="bar-chart-outline" title={t('noCharts')} />;
  return (
    <>
      {revenue ? <MonthsCard name="revenue" chart={revenue} format={money} href="/reports/revenue" /> : null}
      {expenses ? <MonthsCard name="expenses" chart={expenses} format={money} href="/reports/expenses" /> : null}
      {stockValue ? <StockCard chart={stockValue} /> : null}
      {tickets ? <MonthsCard name="tickets" chart={tickets} format={decimal} href="/tickets" /> : null}
    </>
  );
}

export function ChartsTab() {
  return <QueryState query={useCharts()}>{(charts) => <Charts {...charts} />}</QueryState>;
}
