export { UpdateScreen as default } from '@/features/startup/UpdateScreen';
