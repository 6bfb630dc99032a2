import { useTranslation } from 'react-i18next';
import { TabLayout } from '@/components';
import { useCan, useMe } from '@/store';
import { entriesOf } from './useEntries';

const countOf = (name) => entriesOf('tabCounts').find(({ tab }) => tab === name)?.useCount;

export function StaffTabs() {
  const { t } = useTranslation('home');
  const [can, me] = [useCan(), useMe()];
  const tabs = [
    { name: 'index', label: t('tabs.home'), icon: 'home-outline' },
    { name: 'chat', label: t('tabs.chat'), icon: 'chatbubbles-outline', hidden: !can('chat') },
    { name: 'assistant', label: t('tabs.assistant'), icon: 'sparkles-outline', hidden: !can('assistant') },
    { name: 'more', label: t('tabs.more'), person: me.displayName || me.email },
  ];
  return <TabLayout tabs={tabs.map((tab) => ({ ...tab, useCount: countOf(tab.name) }))} />;
}
