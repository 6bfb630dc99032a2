export { CategoryListScreen as default } from '@/features/expenses/CategoryListScreen';
