export { ScheduleListScreen as default } from '@/features/recurring/ScheduleListScreen';
