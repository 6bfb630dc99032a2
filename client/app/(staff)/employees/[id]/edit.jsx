export { EditEmployeeScreen as default } from '@/features/hr/EmployeeForm';
