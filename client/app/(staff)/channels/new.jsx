export { NewChannelScreen as default } from '@/features/chat/ChannelForm';
