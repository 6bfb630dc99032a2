export { ReportListScreen as default } from '@/features/reports/ReportListScreen';
