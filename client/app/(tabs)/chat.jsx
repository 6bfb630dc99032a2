export { ChannelListScreen as default } from '@/features/chat/ChannelListScreen';
