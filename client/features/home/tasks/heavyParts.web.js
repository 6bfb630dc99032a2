import { fromRest } from '@/platform/rest';

export const SendAction = fromRest('SendAction');
