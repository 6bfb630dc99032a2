export { LineListScreen as default } from '@/features/statements/LineListScreen';
