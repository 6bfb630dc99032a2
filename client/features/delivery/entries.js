export const menuRows = [
  {
    group: 'workspace',
    label: 'delivery:reminders.settings',
    icon: 'alarm-outline',
    href: '/reminders',
    area: 'invoices',
    show: (can) => can('settings', 'edit'),
  },
];
