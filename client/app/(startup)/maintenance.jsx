export { MaintenanceScreen as default } from '@/features/startup/MaintenanceScreen';
