import { portalHas } from './PortalTabs';

const show = (can, me) => portalHas(me, 'accounting');

// The rows of a portal user's account tab. Any feature's entries file may export more.
export const portalRows = [
  { label: 'portal:receipts', icon: 'wallet-outline', href: '/my-receipts', show, order: 10 },
  { label: 'portal:statement.title', icon: 'list-outline', href: '/my-statement', show, order: 20 },
];
