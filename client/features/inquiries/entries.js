import { portalHas } from '../portal/PortalTabs';
import { NewInquiries } from './NewInquiries';

const inquiries = {
  label: 'inquiries:title',
  icon: 'chatbox-ellipses-outline',
  href: '/inquiries',
  area: 'crm',
  order: 25,
};

export const tiles = [inquiries];
export const menuRows = [{ ...inquiries, group: 'sales' }];
export const sections = [{ Component: NewInquiries, area: 'crm', order: 15 }];
export const portalRows = [
  {
    label: 'inquiries:portal.title',
    icon: inquiries.icon,
    href: '/my-inquiries',
    show: (_, me) => portalHas(me, 'crm'),
  },
];
