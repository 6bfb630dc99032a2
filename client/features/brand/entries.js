export const menuRows = [
  {
    group: 'workspace',
    label: 'brand:title',
    icon: 'color-palette-outline',
    href: '/settings/brand',
    area: 'settings',
    action: 'edit',
    order: 10.5,
  },
];
