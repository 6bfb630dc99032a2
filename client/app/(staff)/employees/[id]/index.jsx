export { EmployeeScreen as default } from '@/features/hr/EmployeeScreen';
