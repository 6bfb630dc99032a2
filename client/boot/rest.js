import '@/config/countries';

export { FlashList } from '@shopify/flash-list';
export { FirmSheet } from '@/features/home/FirmSheet';
export { PayWaySheet } from '@/features/home/PayWaySheet';
export { SendAction } from '@/features/home/tasks/SendAction';
export { MailboxSheet } from '@/features/mailbox/MailboxSheet';

export const routes = require.context('../app', true, /\.jsx$/);
