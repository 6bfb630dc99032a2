export const seesBothSides = (can) => can('invoices') && can('purchases');

export const menuRows = [
  {
    group: 'workspace',
    label: 'exporting:title',
    icon: 'download-outline',
    href: '/settings/export',
    order: 80,
    show: (can, me) => me.role?.isOwner || seesBothSides(can),
  },
];
