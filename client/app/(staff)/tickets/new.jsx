export { NewTicketScreen as default } from '@/features/helpdesk/TicketForms';
