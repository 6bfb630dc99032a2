export { AccountScreen as default } from '@/features/banking/AccountScreen';
