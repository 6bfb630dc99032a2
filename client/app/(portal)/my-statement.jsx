export { StatementScreen as default } from '@/features/portal/StatementScreen';
