import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListScreen, PickerInput, SelectInput, useSearch } from '@/components';
import { useCan } from '@/store';
import { priorityOptions, statusOptions, TicketRow } from './parts';
import { useCategories, useTickets } from './queries';

export function TicketListScreen() {
  const { t } = useTranslation('helpdesk');
  const can = useCan();
  const { search, q } = useSearch();
  const [filters, setFilters] = useState({});
  const bound = (name) => ({ value: filters[name], onChange: (value) => setFilters({ ...filters, [name]: value }) });
  return (
    <ListScreen
      title={t('tickets')}
      query={useTickets({ q, ...filters })}
      search={search}
      pills={{ label: t('status'), options: [{ value: '', label: t('all') }, ...statusOptions(t)], ...bound('status') }}
      filters={
        <View className="flex-row gap-2">
          <SelectInput
            hideLabel
            className="flex-1"
            label={t('priority')}
            options={[{ value: '', label: t('anyPriority') }, ...priorityOptions(t)]}
            {...bound('priority')}
          />
          <PickerInput
            hideLabel
            className="flex-1"
            label={t('category')}
            noneLabel={t('anyCategory')}
            useOptions={useCategories}
            {...bound('categoryId')}
          />
        </View>
      }
      filtered={Boolean(q) || Object.values(filters).some(Boolean)}
      create={can('helpdesk', 'create') && { label: t('newTicket'), href: '/tickets/new' }}
      empty={{ icon: 'help-buoy-outline', title: t('noTickets') }}
      renderItem={(ticket) => <TicketRow ticket={ticket} href={`/tickets/${ticket.id}`} />}
    />
  );
}
