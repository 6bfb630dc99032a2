// What Home needs only after a tap. A browser gets these with the rest of the app.
export { MailboxSheet } from '@/features/mailbox/MailboxSheet';
export { FirmSheet } from './FirmSheet';
export { PayWaySheet } from './PayWaySheet';
