export { NumberingScreen as default } from '@/features/documents/settings/NumberingScreen';
