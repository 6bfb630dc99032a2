import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow, ListScreen, useSorting } from '@/components';
import { useFormat } from '@/store';
import { usePeriodText } from './FigureScreens';
import { useCashAheadItems } from './queries';

const COLUMNS = [
  { key: 'date', kind: 'date', sorts: 'asc' },
  { key: 'title', kind: 'name', heading: 'name' },
  { key: 'subtitle', kind: 'text', heading: 'document', flex: 1.4 },
  { key: 'detail', kind: 'text', heading: 'explanation', flex: 2.6 },
  { key: 'amount', kind: 'money', sums: true },
];

export function CashWeekScreen() {
  const { t } = useTranslation('reports');
  const [{ from, to }, { date }] = [useLocalSearchParams(), useFormat()];
  return (
    <ListScreen
      title={t('cashAhead.title')}
      subtitle={usePeriodText({ from, to })}
      back="/reports/cashAhead"
      query={useCashAheadItems({ date: to, ...useSorting() })}
      empty={{ icon: 'calendar-outline', title: t('reporting:cash.emptyWeek') }}
      columns={COLUMNS}
      sortedBy="size"
      renderItem={(item) => (
        <ListRow
          title={item.partyName}
          subtitle={item.number ?? t(`cashAhead.kind.${item.kind}`)}
          detail={t(`cashAhead.reason.${item.reason}`)}
          amount={item.amount}
          badge={date(item.date)}
          href={`/${item.kind === 'recurring' ? 'recurring' : 'documents'}/${item.recordId}`}
        />
      )}
    />
  );
}
