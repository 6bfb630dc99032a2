import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListScreen, QueryScreen, Screen, useSearch, useSorting } from '@/components';
import { TicketRow } from './parts';
import { useTicket, useTickets } from './queries';
import { Thread } from './Thread';
import { TicketCard } from './TicketScreen';

const COLUMNS = [
  { key: 'subject', kind: 'name', flex: 4 },
  { key: 'createdAt', kind: 'time', heading: 'created' },
  { key: 'updatedAt', kind: 'time', heading: 'changed' },
  { key: 'badge', kind: 'badge', heading: 'status' },
];

export function MyTicketsScreen() {
  const { t } = useTranslation('helpdesk');
  const { search, q } = useSearch();
  return (
    <ListScreen
      title={t('portal:tabs.tickets')}
      query={useTickets({ q, ...useSorting() })}
      search={search}
      exportable={false}
      create={{ label: t('newTicket'), href: '/my-tickets/new' }}
      empty={{ icon: 'help-buoy-outline', title: t('noOwnTickets') }}
      columns={COLUMNS}
      sortedBy="createdAt"
      renderItem={(ticket) => <TicketRow ticket={ticket} href={`/my-tickets/${ticket.id}`} />}
    />
  );
}

export function MyTicketScreen() {
  const { t } = useTranslation('helpdesk');
  return (
    <QueryScreen query={useTicket(useLocalSearchParams().id)} title={t('ticket')}>
      {(ticket) => (
        <Screen title={t('ticket')} back="/my-tickets">
          <TicketCard ticket={ticket} />
          <Thread mayReply ticketId={ticket.id} />
        </Screen>
      )}
    </QueryScreen>
  );
}
