import { Today } from './Today';

export const sections = [{ Component: Today, area: 'crm', order: 20 }];
export const menuRows = [
  { group: 'sales', label: 'followUps:title', icon: 'alarm-outline', href: '/follow-ups', area: 'crm', order: 45 },
];
