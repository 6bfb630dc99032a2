export { ItemScreen as default } from '@/features/inventory/ItemScreen';
