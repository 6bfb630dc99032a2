export { AttentionScreen as default } from '@/features/payments/attention/AttentionScreen';
