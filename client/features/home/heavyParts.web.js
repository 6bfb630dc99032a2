import { fromRest } from '@/platform/rest';

export const FirmSheet = fromRest('FirmSheet');
export const MailboxSheet = fromRest('MailboxSheet');
export const PayWaySheet = fromRest('PayWaySheet');
