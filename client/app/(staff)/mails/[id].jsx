export { MailScreen as default } from '@/features/mails/MailScreen';
