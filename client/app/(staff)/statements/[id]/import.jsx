export { StatementImportScreen as default } from '@/features/statements/StatementImportScreen';
