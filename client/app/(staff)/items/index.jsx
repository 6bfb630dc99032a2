export { ItemListScreen as default } from '@/features/inventory/ItemListScreen';
