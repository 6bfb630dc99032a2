import { portalHas } from '../portal/PortalTabs';

const inquiries = {
  label: 'inquiries:title',
  icon: 'chatbox-ellipses-outline',
  href: '/inquiries',
  area: 'crm',
  order: 25,
};

export const tiles = [inquiries];
export const menuRows = [{ ...inquiries, group: 'sales' }];
export const portalRows = [
  {
    label: 'inquiries:portal.title',
    icon: inquiries.icon,
    href: '/my-inquiries',
    show: (_, me) => portalHas(me, 'crm'),
  },
];
