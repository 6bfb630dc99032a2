export { MyTicketsScreen as default } from '@/features/helpdesk/portalScreens';
