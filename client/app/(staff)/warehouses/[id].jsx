export { WarehouseScreen as default } from '@/features/inventory/WarehouseScreen';
