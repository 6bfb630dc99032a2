export {
  createEmployee,
  deleteEmployee,
  employeeSearchColumnsOf,
  listEmployees,
  searchEmployees,
  showEmployee,
  updateEmployee,
} from './employees.js';
export { createShift, deleteShift, listShifts, searchShifts, showShift, updateShift } from './shifts.js';
