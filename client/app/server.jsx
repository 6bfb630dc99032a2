export { ServerScreen as default } from '@/features/pairing/ServerScreen';
