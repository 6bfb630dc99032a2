export { MyDocumentScreen as default } from '@/features/portal/MyDocumentScreen';
