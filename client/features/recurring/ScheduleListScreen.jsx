import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RECURRING_STATUSES } from '#domain/recurrence.js';
import { ListRow, ListScreen, useIsWide, useSearch, useSorting } from '@/components';
import { useCan, useFormat } from '@/store';
import { useSchedules } from './queries';
import { ScheduleScreen } from './ScheduleScreen';
import { ScheduleBadge } from './ScheduleBadge';

const COLUMNS = [
  { key: 'partyName', kind: 'name', heading: 'client' },
  { key: 'subtitle', kind: 'text', heading: 'repeats', flex: 1.4 },
  { key: 'nextDate', kind: 'date', heading: 'next', part: 'detail', sorts: 'asc', flex: 1.8, minor: true },
  { key: 'badge', kind: 'badge', heading: 'status' },
  { key: 'total', kind: 'money', heading: 'amount', sums: true },
];

export function ScheduleListScreen() {
  const { t } = useTranslation('recurring');
  const [can, { date }, { search, q }] = [useCan(), useFormat(), useSearch()];
  const isWide = useIsWide();
  const nextOf = ({ nextDate }) => (isWide ? date(nextDate) : t('nextOn', { date: date(nextDate) }));
  const [status, setStatus] = useState('');
  const options = [
    { value: '', label: t('all') },
    ...RECURRING_STATUSES.map((value) => ({ value, label: t(`status.${value}`) })),
  ];
  return (
    <ListScreen
      title={t('title')}
      query={useSchedules({ q, status, ...useSorting() })}
      search={search}
      pills={{ options, value: status, onChange: setStatus }}
      create={can('invoices', 'create') && { label: t('new'), href: '/recurring/new' }}
      empty={{ icon: 'repeat-outline', title: t('empty'), message: t('emptyHelp') }}
      beside={ScheduleScreen}
      columns={COLUMNS}
      sortedBy="nextDate"
      renderItem={(schedule) => (
        <ListRow
          title={schedule.partyName}
          subtitle={t(`frequency.${schedule.frequency}`)}
          detail={schedule.status === 'active' ? nextOf(schedule) : null}
          amount={schedule.total}
          currency={schedule.currency}
          badge={<ScheduleBadge schedule={schedule} />}
          href={`/recurring/${schedule.id}`}
        />
      )}
    />
  );
}
