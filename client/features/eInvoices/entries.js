export const menuRows = [
  {
    area: 'purchases',
    action: 'create',
    group: 'money',
    label: 'eInvoices:import.title',
    icon: 'document-attach-outline',
    href: '/import-e-invoice',
  },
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
