export { MyTicketScreen as default } from '@/features/helpdesk/portalScreens';
