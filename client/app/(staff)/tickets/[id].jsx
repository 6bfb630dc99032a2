export { TicketScreen as default } from '@/features/helpdesk/TicketScreen';
