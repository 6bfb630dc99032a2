export { SwitchingScreen as default } from '@/features/startup/SwitchingScreen';
