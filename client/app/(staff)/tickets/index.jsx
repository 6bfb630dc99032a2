export { TicketListScreen as default } from '@/features/helpdesk/TicketListScreen';
