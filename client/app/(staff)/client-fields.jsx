export { ClientFieldsScreen as default } from '@/features/clients/fields/ClientFieldsScreen';
