export { WarehouseListScreen as default } from '@/features/inventory/WarehouseListScreen';
