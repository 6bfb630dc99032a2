export { AccountListScreen as default } from '@/features/banking/AccountListScreen';
