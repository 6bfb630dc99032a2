export { NewOwnTicketScreen as default } from '@/features/helpdesk/TicketForms';
