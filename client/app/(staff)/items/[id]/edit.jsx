export { EditItemScreen as default } from '@/features/inventory/ItemForm';
