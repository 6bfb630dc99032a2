export { EmployeeListScreen as default } from '@/features/hr/EmployeeListScreen';
