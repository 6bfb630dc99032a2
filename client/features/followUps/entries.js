import { useDueToday } from './useDueToday';

export const tasks = [{ hook: useDueToday }];
export const menuRows = [
  { group: 'sales', label: 'followUps:title', icon: 'alarm-outline', href: '/follow-ups', area: 'crm', order: 45 },
];
