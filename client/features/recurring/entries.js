export const menuRows = [
  { group: 'sales', label: 'recurring:title', icon: 'repeat-outline', href: '/recurring', area: 'invoices', order: 15 },
];
