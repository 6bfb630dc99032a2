export { CollectionsScreen as default } from '@/features/reports/FigureScreens';
