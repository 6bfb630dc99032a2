import { DOCUMENT_AREAS } from '#domain/documents.js';

const listOf = (type, area, icon) => ({ label: `terms:types.${type}`, href: `/documents?type=${type}`, area, icon });
const invoices = listOf('salesInvoice', 'invoices', 'receipt-outline');
const purchases = { ...listOf('purchaseInvoice', 'purchases', 'cart-outline'), label: 'terms:module.purchases' };
const seesAnyDocuments = (can) => DOCUMENT_AREAS.some((area) => can(area));
const setting = { group: 'workspace', area: 'settings', show: seesAnyDocuments };

export const tiles = [
  { ...invoices, types: ['salesInvoice', 'salesReturn'], order: 10 },
  { ...purchases, types: ['purchaseInvoice', 'purchaseReturn'], order: 40 },
];

export const menuRows = [
  { ...invoices, group: 'sales', order: 10 },
  { ...purchases, group: 'money', order: 10 },
  {
    group: 'money',
    label: 'documents:allDocuments',
    icon: 'documents-outline',
    href: '/documents',
    show: seesAnyDocuments,
    order: 15,
  },
  { ...setting, label: 'documents:taxRates.title', icon: 'calculator-outline', href: '/tax-rates' },
  { ...setting, label: 'documents:numbering.title', icon: 'list-outline', href: '/numbering' },
];
