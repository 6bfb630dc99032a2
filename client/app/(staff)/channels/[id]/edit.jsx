export { EditChannelScreen as default } from '@/features/chat/ChannelForm';
