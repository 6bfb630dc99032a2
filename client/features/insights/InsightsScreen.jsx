import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, SegmentedTabs } from '@/components';
import { useCan } from '@/store';
import { CalendarTab } from './CalendarTab';
import { ChartsTab } from './ChartsTab';
import { refreshAll } from './queries';
import { ReportsTab } from './ReportsTab';

const TABS = { charts: ChartsTab, calendar: CalendarTab, reports: ReportsTab };

export function InsightsScreen() {
  const { t } = useTranslation('insights');
  const asked = useLocalSearchParams().tab;
  const names = Object.keys(TABS);
  const tab = names.includes(asked) ? asked : names[0];
  const [Tab, title] = [TABS[tab], t('terms:module.insights')];
  return (
    <Screen title={title} onRefresh={refreshAll}>
      {useCan()('insights') ? (
        <>
          <SegmentedTabs
            label={title}
            options={names.map((value) => ({ value, label: t(`tab.${value}`) }))}
            value={tab}
            onChange={(next) => router.setParams({ tab: next })}
          />
          <Tab />
        </>
      ) : (
        <EmptyState icon="lock-closed-outline" title={t('notForRole')} />
      )}
    </Screen>
  );
}
