export { ClientListScreen as default } from '@/features/clients/ClientListScreen';
