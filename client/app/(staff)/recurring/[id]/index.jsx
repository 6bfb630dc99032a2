export { ScheduleScreen as default } from '@/features/recurring/ScheduleScreen';
