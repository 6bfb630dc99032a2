import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components';
import { useMe } from '@/store';
import { FollowUpRow } from './FollowUpRow';
import { useFollowUps } from './queries';

export function FollowUpsScreen() {
  const { t } = useTranslation('followUps');
  const me = useMe();
  const views = { all: {}, today: { today: true }, mine: { assigneeId: me.id }, done: { done: true } };
  const [view, setView] = useState('all');
  const options = Object.keys(views).map((value) => ({ value, label: t(value) }));
  return (
    <ListScreen
      title={t('title')}
      query={useFollowUps(views[view])}
      pills={{ label: t('clients:list.show'), options, value: view, onChange: setView }}
      filtered={false}
      empty={{ icon: 'checkmark-done-outline', title: t('empty'), message: t('emptyHelp') }}
      renderItem={(followUp) => <FollowUpRow followUp={followUp} />}
    />
  );
}
