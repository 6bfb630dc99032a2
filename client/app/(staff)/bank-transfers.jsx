export { TransferListScreen as default } from '@/features/banking/TransferListScreen';
