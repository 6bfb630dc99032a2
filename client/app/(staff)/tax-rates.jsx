export { TaxRatesScreen as default } from '@/features/documents/settings/TaxRatesScreen';
