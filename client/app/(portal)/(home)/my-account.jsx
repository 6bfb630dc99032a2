export { AccountScreen as default } from '@/features/portal/AccountScreen';
