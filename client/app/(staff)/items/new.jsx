export { ItemForm as default } from '@/features/inventory/ItemForm';
