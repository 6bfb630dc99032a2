import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListScreen, QueryScreen, Screen, useSearch } from '@/components';
import { TicketRow } from './parts';
import { useTicket, useTickets } from './queries';
import { Thread } from './Thread';
import { TicketCard } from './TicketScreen';

export function MyTicketsScreen() {
  const { t } = useTranslation('helpdesk');
  const { search, q } = useSearch();
  return (
    <ListScreen
      title={t('portal:tabs.tickets')}
      query={useTickets({ q })}
      search={search}
      exportable={false}
      create={{ label: t('newTicket'), href: '/my-tickets/new' }}
      empty={{ icon: 'help-buoy-outline', title: t('noOwnTickets') }}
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
