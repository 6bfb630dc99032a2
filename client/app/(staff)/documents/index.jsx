export { DocumentListScreen as default } from '@/features/documents/list/DocumentListScreen';
