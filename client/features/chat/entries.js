import { ChatConnection } from './ChatConnection';
import { useUnreadCount } from './queries';

export const tiles = [
  { label: 'terms:module.chat', icon: 'chatbubbles-outline', href: '/chat', area: 'chat', order: 57 },
];
export const background = [{ Component: ChatConnection, area: 'chat' }];
export const tabCounts = [{ tab: 'chat', useCount: useUnreadCount }];
