export { EditClientScreen as default } from '@/features/clients/ClientForm';
