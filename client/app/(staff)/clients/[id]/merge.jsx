export { MergeScreen as default } from '@/features/clients/MergeScreen';
