import { DOCUMENT_AREAS } from '#domain/documents.js';

const listOf = (type, area, icon) => ({ label: `terms:types.${type}`, href: `/documents?type=${type}`, area, icon });
const invoices = listOf('salesInvoice', 'invoices', 'receipt-outline');
const purchases = { ...listOf('purchaseInvoice', 'purchases', 'cart-outline'), label: 'terms:module.purchases' };
const keepsBooks = (can) => DOCUMENT_AREAS.some((area) => can(area));

export const tiles = [
  { ...invoices, order: 10 },
  { ...purchases, order: 40 },
];

export const menuRows = [
  { ...invoices, group: 'sales', order: 10 },
  { ...purchases, group: 'money', order: 10 },
  {
    group: 'money',
    label: 'documents:allDocuments',
    icon: 'documents-outline',
    href: '/documents',
    show: keepsBooks,
    order: 15,
  },
];
