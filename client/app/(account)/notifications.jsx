export { NotificationListScreen as default } from '@/features/notifications/NotificationListScreen';
