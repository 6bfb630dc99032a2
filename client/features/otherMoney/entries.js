export const menuRows = [
  {
    group: 'money',
    label: 'otherMoney:title',
    icon: 'swap-vertical-outline',
    href: '/other-money',
    area: 'banking',
    order: 32,
  },
];
