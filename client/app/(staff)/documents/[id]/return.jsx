export { NewReturnScreen as default } from '@/features/documents/editor/screens';
