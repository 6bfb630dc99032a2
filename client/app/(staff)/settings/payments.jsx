export { ConnectionsScreen as default } from '@/features/payments/settings/ConnectionsScreen';
