import { Bell } from './Bell';
import { Push } from './Push';

export const headerButtons = [{ Component: Bell, order: 90 }];

export const background = [{ Component: Push }];

export const portalRows = [{ label: 'notifications:title', icon: 'notifications-outline', href: '/notifications' }];
