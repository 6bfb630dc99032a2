export const menuRows = [
  {
    area: 'settings',
    action: 'edit',
    group: 'workspace',
    label: 'eInvoices:title',
    icon: 'code-slash-outline',
    href: '/settings/e-invoices',
    order: 10.6,
  },
];
