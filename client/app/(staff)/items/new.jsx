export { NewItemScreen as default } from '@/features/inventory/ItemForm';
