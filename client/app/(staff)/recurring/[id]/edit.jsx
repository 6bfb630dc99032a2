export { EditScheduleScreen as default } from '@/features/recurring/formScreens';
