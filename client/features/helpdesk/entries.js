const tickets = { label: 'helpdesk:tickets', icon: 'help-buoy-outline', href: '/tickets', area: 'helpdesk' };

export const tiles = [{ ...tickets, label: 'terms:module.helpdesk', order: 56 }];

export const menuRows = [
  { ...tickets, group: 'support' },
  {
    label: 'helpdesk:categories',
    icon: 'pricetags-outline',
    href: '/ticket-categories',
    area: 'helpdesk',
    group: 'support',
  },
];
