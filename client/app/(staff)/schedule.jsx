export { ScheduleScreen as default } from '@/features/hr/ScheduleScreen';
