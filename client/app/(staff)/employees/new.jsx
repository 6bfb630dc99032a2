export { NewEmployeeScreen as default } from '@/features/hr/EmployeeForm';
