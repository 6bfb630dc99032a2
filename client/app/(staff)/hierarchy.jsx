export { HierarchyScreen as default } from '@/features/hr/HierarchyScreen';
