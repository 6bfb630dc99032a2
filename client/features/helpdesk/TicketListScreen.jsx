import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PRIORITIES } from '#domain/schemas/helpdesk.js';
import { ActionSheet, ListScreen, PickerSheet, Pill, useAddress, useSearch, useSheet, useSorting } from '@/components';
import { useCan } from '@/store';
import { priorityOptions, statusOptions, TicketRow } from './parts';
import { useCategories, useTickets } from './queries';
import { TicketScreen } from './TicketScreen';

const UNRESOLVED = 'unresolved';

const FilterPill = ({ label, chosen, onPress }) => (
  <Pill label={chosen || label} selected={Boolean(chosen)} trailingIcon="chevron-down" onPress={onPress} />
);

const COLUMNS = [
  { key: 'subject', kind: 'name', flex: 3 },
  { key: 'clientName', kind: 'text', heading: 'client' },
  { key: 'categoryName', kind: 'text', heading: 'category', flex: 1.4, minor: true },
  { key: 'assigneeName', kind: 'text', heading: 'assignee', flex: 1.5, minor: true },
  { key: 'updatedAt', kind: 'time', heading: 'changed', minor: true },
  { key: 'priority', kind: 'badge', heading: 'status', sorts: 'desc', flex: 1.8 },
];

export function TicketListScreen() {
  const { t } = useTranslation('helpdesk');
  const [can, { search, q }, priorities, categories] = [useCan(), useSearch(), useSheet(), useSheet()];
  const [status, setStatus] = useState(useLocalSearchParams().open === 'true' ? UNRESOLVED : '');
  const [{ categoryId, categoryName, ...address }, change] = useAddress();
  const priority = PRIORITIES.includes(address.priority) ? address.priority : '';
  const priorityRows = [{ value: '', label: t('anyPriority') }, ...priorityOptions(t)].map(({ value, label }) => ({
    icon: value === priority ? 'checkmark' : 'flag-outline',
    label,
    onPress: () => change({ priority: value }),
  }));
  return (
    <ListScreen
      title={t('tickets')}
      query={useTickets({
        q,
        ...(status === UNRESOLVED ? { open: true } : { status }),
        priority,
        categoryId,
        ...useSorting(),
      })}
      search={search}
      pills={{
        label: t('status'),
        options: [{ value: '', label: t('all') }, { value: UNRESOLVED, label: t('unresolved') }, ...statusOptions(t)],
        value: status,
        onChange: setStatus,
      }}
      filters={
        <View className="flex-row flex-wrap gap-x-2">
          <FilterPill
            label={t('priority')}
            chosen={priority && t(`terms:priority.${priority}`)}
            onPress={priorities.show}
          />
          <FilterPill
            label={t('category')}
            chosen={categoryId && (categoryName ?? t('category'))}
            onPress={categories.show}
          />
        </View>
      }
      filtered={Boolean(q || status || priority || categoryId)}
      create={can('helpdesk', 'create') && { label: t('newTicket'), href: '/tickets/new' }}
      empty={{ icon: 'help-buoy-outline', title: t('noTickets') }}
      beside={TicketScreen}
      columns={COLUMNS}
      sortedBy="priority"
      renderItem={(ticket) => <TicketRow ticket={ticket} href={`/tickets/${ticket.id}`} />}
    >
      <ActionSheet {...priorities.props} title={t('priority')} actions={priorityRows} />
      <PickerSheet
        {...categories.props}
        title={t('category')}
        noneLabel={t('anyCategory')}
        useOptions={useCategories}
        selectedId={categoryId}
        onPick={(it) => change({ categoryId: it?.id, categoryName: it?.name })}
      />
    </ListScreen>
  );
}
