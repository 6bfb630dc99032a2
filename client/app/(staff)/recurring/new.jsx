export { NewScheduleScreen as default } from '@/features/recurring/formScreens';
