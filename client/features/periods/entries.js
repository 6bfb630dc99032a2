export const menuRows = [
  {
    group: 'workspace',
    label: 'periods:title',
    icon: 'lock-closed-outline',
    href: '/settings/closed-periods',
    area: 'settings',
    show: (can) => can('invoices') || can('purchases'),
  },
];
