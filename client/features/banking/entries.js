const accounts = { label: 'banking:accounts', icon: 'wallet-outline', href: '/bank-accounts', area: 'banking' };

export const tiles = [{ ...accounts, label: 'terms:module.banking', order: 45 }];

export const menuRows = [
  { ...accounts, group: 'money', order: 30 },
  {
    group: 'money',
    label: 'banking:transfers',
    icon: 'swap-horizontal-outline',
    href: '/bank-transfers',
    area: 'banking',
    order: 31,
  },
];
