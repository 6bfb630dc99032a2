import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen, useIsWide, useSorting } from '@/components';
import { useMe } from '@/store';
import { FollowUpRow } from './FollowUpRow';
import { useFollowUps } from './queries';

const COLUMNS = [
  { key: 'clientName', kind: 'name', heading: 'client' },
  { key: 'subtitle', kind: 'text', heading: 'note', flex: 4 },
  { key: 'assigneeName', kind: 'text', heading: 'assignee', flex: 1.5 },
  { key: 'dueDate', kind: 'date', heading: 'due', part: 'detail', sorts: 'asc', flex: 1.5 },
];

export function FollowUpsScreen() {
  const { t } = useTranslation('followUps');
  const [me, isWide] = [useMe(), useIsWide()];
  const views = { all: {}, today: { today: true }, mine: { assigneeId: me.id }, done: { done: true } };
  const [view, setView] = useState('all');
  const options = Object.keys(views).map((value) => ({ value, label: t(value) }));
  return (
    <ListScreen
      title={t('title')}
      query={useFollowUps({ ...views[view], ...useSorting() })}
      pills={{ label: t('clients:list.show'), options, value: view, onChange: setView }}
      filtered={false}
      empty={{ icon: 'checkmark-done-outline', title: t('empty'), message: t('emptyHelp') }}
      columns={COLUMNS.map((it) => (it.key === 'dueDate' && view === 'done' ? { ...it, sorts: 'desc' } : it))}
      sortedBy="dueDate"
      rowButtons={2}
      renderItem={(followUp) => <FollowUpRow followUp={followUp} hideAssignee={isWide} />}
    />
  );
}
