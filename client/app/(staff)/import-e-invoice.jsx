export { ImportEInvoiceScreen as default } from '@/features/eInvoices/ImportScreen';
