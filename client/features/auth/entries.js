export const portalRows = [
  { group: 'account', label: 'auth:workspaces.title', icon: 'swap-horizontal-outline', href: '/workspaces', order: 60 },
];

export const menuRows = portalRows;
