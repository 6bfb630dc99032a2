export { ReminderSettingsScreen as default } from '@/features/delivery/ReminderSettingsScreen';
