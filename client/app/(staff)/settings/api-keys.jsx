export { ApiKeysScreen as default } from '@/features/integrations/ApiKeysScreen';
