export { UnlockScreen as default } from '@/features/startup/UnlockScreen';
