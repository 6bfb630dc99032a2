import { useTranslation } from 'react-i18next';
import { useCan, useMe } from '@/store';
import { entriesOf } from '../registry/additions';

const countOf = (name) => entriesOf('tabCounts').find(({ tab }) => tab === name)?.useCount;

export function useStaffTabs() {
  const { t } = useTranslation('home');
  const [can, me] = [useCan(), useMe()];
  return [
    { name: 'index', href: '/', label: t('tabs.home'), icon: 'home-outline' },
    { name: 'chat', href: '/chat', label: t('tabs.chat'), icon: 'chatbubbles-outline', hidden: !can('chat') },
    {
      name: 'assistant',
      href: '/assistant',
      label: t('tabs.assistant'),
      icon: 'sparkles-outline',
      hidden: !can('assistant'),
    },
    { name: 'more', href: '/more', label: t('tabs.more'), person: me.displayName || me.email },
  ].map((tab) => ({ ...tab, useCount: countOf(tab.name) }));
}
