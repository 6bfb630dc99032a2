export { TransferListScreen as default } from '@/features/inventory/historyScreens';
