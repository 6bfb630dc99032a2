export { MovementListScreen as default } from '@/features/inventory/historyScreens';
