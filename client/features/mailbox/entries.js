export const menuRows = [
  {
    group: 'workspace',
    label: 'mailbox:title',
    icon: 'mail-outline',
    href: '/mailbox',
    order: 14,
    show: (can, me) => me.role.isOwner,
  },
];
