export { CashWeekScreen as default } from '@/features/reports/CashWeekScreen';
