export { EInvoiceSettingsScreen as default } from '@/features/eInvoices/SettingsScreen';
