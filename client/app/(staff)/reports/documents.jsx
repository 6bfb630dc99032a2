export { FigureDocumentsScreen as default } from '@/features/reports/FigureScreens';
