export { SettingsScreen as default } from '@/features/home/SettingsScreen';
