export { WebhookScreen as default } from '@/features/integrations/WebhookScreen';
