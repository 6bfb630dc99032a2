export { StaffTabs as default } from '@/features/home/StaffTabs';
