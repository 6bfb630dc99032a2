export { ReceiptsScreen as default } from '@/features/portal/ReceiptsScreen';
