import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DOUBTFUL_AFTER_DAYS } from '#domain/cashAhead.js';
import { formatDayAndMonth } from '#domain/dates.js';
import { Card, ColumnChart, KeyValue, ListRow, Notice, Text } from '@/components';
import { useFormat } from '@/store';
import { hrefWith } from '../links';

const weekHref = ({ from, to }) => hrefWith('/reports/cash-week', { from, to });

function Summary({ report }) {
  const { t } = useTranslation('reporting');
  const { money, date, locale } = useFormat();
  const { rows, lowest, doubtful } = report;
  const bars = rows.map(({ to, balance }) => ({
    label: formatDayAndMonth(to, locale),
    name: t('cash.estimatedFor', { date: date(to) }),
    value: balance,
  }));
  return (
    <>
      <Card>
        <ColumnChart
          bars={bars}
          format={money}
          label={t('reports:cashAhead.column.balance')}
          onOpen={(index) => router.push(weekHref(rows[index]))}
        />
      </Card>
      {lowest.balance < 0 ? (
        <Notice tone="waiting" message={t('cash.short', { amount: money(lowest.balance), date: date(lowest.to) })} />
      ) : null}
      <Card outlined className="py-1">
        <KeyValue label={t('cash.opening')} value={money(report.opening)} href="/bank-accounts" />
        <KeyValue tall label={t('reports:cashAhead.column.moneyIn')} value={money(report.moneyIn)} />
        <KeyValue tall label={t('reports:cashAhead.column.moneyOut')} value={money(report.moneyOut)} />
        <KeyValue
          label={t('cash.doubtful', { days: DOUBTFUL_AFTER_DAYS })}
          value={doubtful ? money(doubtful) : null}
          href="/reports/receivables"
        />
      </Card>
      <Text variant="detail">{t('cash.basis')}</Text>
    </>
  );
}

function Row({ row }) {
  const { t } = useTranslation('reporting');
  const { money, locale } = useFormat();
  const [from, to] = [row.from, row.to].map((day) => formatDayAndMonth(day, locale));
  return (
    <ListRow
      title={t('reports:period.between', { from, to })}
      subtitle={row.moneyIn ? t('cash.in', { amount: money(row.moneyIn) }) : null}
      detail={row.moneyOut ? t('cash.out', { amount: money(row.moneyOut) }) : null}
      amount={row.balance}
      href={weekHref(row)}
    />
  );
}

export const cashAhead = { Summary, Row };
