export { WebhookListScreen as default } from '@/features/integrations/WebhookListScreen';
