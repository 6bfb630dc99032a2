import { AttentionCard } from './attention/AttentionCard';

const payments = {
  label: 'payments:title',
  icon: 'cash-outline',
  href: '/payments',
  show: (can) => can('invoices') || can('purchases'),
};

export const tiles = [{ ...payments, order: 35 }];

export const menuRows = [
  { ...payments, group: 'money', order: 1 },
  {
    group: 'money',
    label: 'payments:attention.title',
    icon: 'alert-circle-outline',
    href: '/attention',
    area: 'invoices',
    order: 2,
  },
  {
    group: 'workspace',
    label: 'payments:connections.title',
    icon: 'card-outline',
    href: '/settings/payments',
    area: 'settings',
    order: 45,
  },
];

export const sections = [{ Component: AttentionCard, area: 'invoices', order: -5 }];
