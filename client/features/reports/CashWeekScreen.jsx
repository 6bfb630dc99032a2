import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow, ListScreen } from '@/components';
import { useFormat } from '@/store';
import { usePeriodText } from './FigureScreens';
import { useCashAheadItems } from './queries';

export function CashWeekScreen() {
  const { t } = useTranslation('reports');
  const [{ from, to }, { date }] = [useLocalSearchParams(), useFormat()];
  return (
    <ListScreen
      title={t('cashAhead.title')}
      subtitle={usePeriodText({ from, to })}
      back="/reports/cashAhead"
      query={useCashAheadItems(to)}
      empty={{ icon: 'calendar-outline', title: t('reporting:cash.emptyWeek') }}
      headings={{ badge: 'date', title: 'name', subtitle: 'document', detail: 'explanation', figure: 'amount' }}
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
