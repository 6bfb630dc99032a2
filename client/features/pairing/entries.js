export const menuRows = [
  { group: 'account', label: 'server:pair.title', icon: 'qr-code-outline', href: '/server', order: 60 },
];
