export { MailboxScreen as default } from '@/features/mailbox/MailboxScreen';
