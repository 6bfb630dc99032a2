export const portalRows = [
  { group: 'account', label: 'security:title', icon: 'finger-print-outline', href: '/settings/security', order: 55 },
];

export const menuRows = portalRows;
