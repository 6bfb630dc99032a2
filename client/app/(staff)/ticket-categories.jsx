export { CategoriesScreen as default } from '@/features/helpdesk/CategoriesScreen';
