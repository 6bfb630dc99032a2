export { PaymentListScreen as default } from '@/features/payments/PaymentListScreen';
