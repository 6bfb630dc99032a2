export {
  EMPLOYEE_TABLE,
  createEmployee,
  deleteEmployee,
  employeeSearchColumnsOf,
  listEmployees,
  showEmployee,
  unlinkAccount,
  updateEmployee,
} from './employees.js';
export { createShift, deleteShift, listShifts, showShift, updateShift } from './shifts.js';
