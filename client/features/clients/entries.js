const clients = { label: 'clients:title', icon: 'people-outline', href: '/clients', area: 'crm', order: 15 };

export const tiles = [clients];
export const menuRows = [
  { ...clients, group: 'sales' },
  {
    group: 'workspace',
    label: 'clients:custom.title',
    icon: 'bookmark-outline',
    href: '/client-fields',
    area: 'settings',
    action: 'edit',
    show: (can) => can('crm'),
  },
];
