export { TransferScreen as default } from '@/features/inventory/TransferScreen';
